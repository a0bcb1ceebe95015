import {
  appendInterests,
  createProfileSchema,
} from '../../src/screens/settings/profileSchema';

const VALID_VALUES = {
  name: 'Reader',
  dateOfBirth: '1990-04-12',
  occupation: '',
  interests: [],
  interestText: '',
};

function parseProfile(values: object, localDate = '2027-01-09') {
  return createProfileSchema(localDate).safeParse({...VALID_VALUES, ...values});
}

it.each([
  ['2014-01-09', '2027-01-09', true],
  ['2014-01-10', '2027-01-09', false],
  ['2016-02-29', '2029-02-28', false],
  ['2016-02-29', '2029-03-01', true],
])(
  'date of birth %s on %s is accepted: %s',
  (dateOfBirth, localDate, isAccepted) => {
    expect(parseProfile({dateOfBirth}, localDate).success).toBe(isAccepted);
  },
);

it('sends a blank occupation as null', () => {
  expect(parseProfile({occupation: '  '}).data?.occupation).toBeNull();
});

it('includes the text left in the interest input', () => {
  const {data} = parseProfile({interests: ['Health'], interestText: ' Chess '});

  expect(data?.interests).toEqual(['Health', 'Chess']);
});

it('refuses an eleventh interest', () => {
  const {error} = parseProfile({
    interests: [...'abcdefghij'],
    interestText: 'k',
  });

  expect(error?.issues).toMatchObject([{path: ['interestText']}]);
});

it.each([
  ['Chess, Cooking,', ['Health', 'Chess', 'Cooking']],
  ['health', ['Health']],
  ['  ', ['Health']],
])('appends the interest text %j', (text, expectedInterests) => {
  expect(appendInterests(['Health'], text)).toEqual(expectedInterests);
});
