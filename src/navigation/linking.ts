import {
  CommonActions,
  getStateFromPath,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import {LINK_PREFIX} from '../services/Links';

const PATH_CONFIG = {screens: {Today: 'today', TipEditor: 'tips/new'}};

function getTextParam(params: object = {}): string | undefined {
  return 'text' in params && typeof params.text === 'string'
    ? params.text
    : undefined;
}

/** Returns the navigation action for a `dawnleaf://` URL, or null if `url` is not supported. */
export function getLinkAction(url: string): NavigationAction | null {
  if (!url.startsWith(LINK_PREFIX)) {
    return null;
  }
  const route = getStateFromPath(url.slice(LINK_PREFIX.length), PATH_CONFIG)
    ?.routes[0];
  switch (route?.name) {
    case 'Today':
      return CommonActions.navigate('Tabs', {screen: 'Today'}, {pop: true});
    case 'TipEditor':
      // A push keeps the draft of an editor that is already open.
      return StackActions.push('TipEditor', {text: getTextParam(route.params)});
    default:
      return null;
  }
}
