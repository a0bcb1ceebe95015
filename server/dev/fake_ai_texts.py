"""The texts from which `FakeAiClient` composes its output."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Topic:
    """`keyword_pattern` selects the topic for a tip or a book title."""

    keyword_pattern: str
    insight_title: str
    insight_action: str
    candidates: tuple[str, ...] = ()


TOPICS = (
    Topic(
        r"habit|small|routine|practi[cs]e|daily|atomic|tiny",
        "Make it too small to skip",
        "Take one thing you keep postponing, shrink it to two minutes, and do it before lunch.",
        (
            "Shrink a new habit until you could do it on your worst day.",
            "Attach a new routine to something you already do without thinking.",
            "Missing one day is an accident. Make sure you don't miss the next.",
        ),
    ),
    Topic(
        r"focus|attention|deep|distract|concentrat|one thing|morning",
        "Guard your first hour",
        "Choose the task that matters most today and give it an hour before you open any messages.",
        (
            "Do the hardest work first, before other people's plans reach you.",
            "Leave your phone in another room when the work needs all of you.",
            "End each day by writing down where tomorrow starts.",
        ),
    ),
    Topic(
        r"cost|price|money|wallet|wealth|rich|expense|walden",
        "Count the cost in hours",
        "Pick one standing commitment today, add up the hours it takes in a month, "
        "and decide whether you would still buy it.",
        (
            "Before you buy something, work out how many hours of work it costs.",
            "Decide what enough looks like, or every raise will move the line.",
            "Wait a day before any purchase you didn't plan.",
        ),
    ),
    Topic(
        r"react|anger|angry|control|judg|impression|annoy|calm|stoic|meditat|worry|fear",
        "Write the facts before the reply",
        "When something stings today, write one line on what happened and one on what you "
        "assumed. Answer only the first.",
        (
            "Sort each worry into what you can change and what you can't. Work on the first pile.",
            "Describe a setback in plain facts before you decide what it means.",
            "When you are angry, delay the answer. Little is lost by replying tomorrow.",
        ),
    ),
    Topic(
        r"draft|paragraph|sentence|style|simpl|cut|essential|every word",
        "Say it in half the words",
        "Before you send your longest message today, cut it by half and put the request first.",
        (
            "Put the main point first, then keep only what supports it.",
            "Before you add a commitment, name the one it replaces.",
            "If you can't explain it in two sentences, keep thinking.",
        ),
    ),
    Topic(
        r"listen|friend|other person|argument|objection|prais|conversation|influence",
        "Ask one more question",
        "In your next conversation, hold back your own view until you have asked two questions.",
        (
            "Repeat the other person's point until they agree you have it. Then give yours.",
            "Praise the specific thing someone did, and do it the same day.",
            "Admit a mistake quickly, before anyone has to point it out.",
        ),
    ),
    Topic(
        r"hour|minute|week|calendar|retire|postpon|busy|shortness",
        "Book an evening for yourself",
        "Open your calendar now and keep ninety minutes this week for something "
        "nobody is asking you to do.",
        (
            "Put what matters in the calendar first, and let the rest fit around it.",
            "Track one ordinary day by the half hour to see where your time really goes.",
            "Leave a fifth of the day unplanned. Something will need it.",
        ),
    ),
    Topic(
        r"thinking|mistake|fail|lapse|beginner|wrong|mindset",
        "Turn a mistake into a rule",
        "Tonight, write down one thing that went wrong and the rule that would have prevented it.",
        (
            "After each chapter, close the book and write down what you remember.",
            "Before a big decision, imagine it has failed and list the likely reasons.",
            "Note what would change your mind while you are still sure.",
        ),
    ),
    Topic(
        r"priorit|project|goal|commit|strateg|art of war",
        "Finish one thing, drop another",
        "List what you have open today. Give one item a finish date and cross another off.",
        (
            "Keep no more than three projects open. Finish one before you start another.",
            "Decide in advance what result would make you stop.",
            "Judge a goal by whether you want its ordinary days, not just its last one.",
        ),
    ),
)

# For tips that match none of TOPICS.
FALLBACK_TOPICS = (
    Topic(
        "",
        "Try it once before noon",
        "Find the first moment this morning where it applies, and act on it just once.",
    ),
    Topic(
        "",
        "Put it where you will see it",
        "Write it on a note today and leave it in the spot where you usually forget it.",
    ),
    Topic(
        "",
        "Teach it to someone",
        "Explain it to one person today, with an example from your own week.",
    ),
    Topic(
        "",
        "Look back at yesterday",
        "Name one moment yesterday when it would have helped, and decide what you will do today.",
    ),
)

INSIGHT_OPENINGS = (
    "“{tip}” That is easy to forget {work}, when the urgent things speak first.",
    "You saved this for a reason: “{tip}” It is as true of {interest} as it is of work.",
    "{experience} you know that agreeing with an idea is the easy part. “{tip}”",
    "Your interest in {interest} has shown you what steady practice does. "
    "This deserves the same: “{tip}”",
)
