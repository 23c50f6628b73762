import {
  CommonActions,
  createNavigationContainerRef,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import type { ScreenName, ScreenParams } from './subject';
import { isTab } from './tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** A screen's name, with its parameters where it needs any. */
type Target = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : Record<never, never> extends ScreenParams[Name]
      ? [name: Name, params?: ScreenParams[Name]]
      : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

export interface Destination {
  name: string;
  params?: object;
}

export function goTo({ name, params }: Destination): void {
  navigationRef.dispatch(
    isTab(name)
      ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
      : CommonActions.navigate(name, params, { pop: !params }),
  );
}

/** Opens a screen. A tab, or a screen without parameters that is already open, is returned to. */
export const go = (...[name, params]: Target): void => goTo({ name, params });

/** Opens a screen in place of the present one, which Back then skips. */
export function replace(...[name, params]: Target): void {
  if (isTab(name)) goTo({ name, params });
  else navigationRef.dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else go('Sell');
}

let destination: Destination | undefined;

/** Where to continue once the user has signed in and given an address. */
export function setDestination(next: Destination | undefined): void {
  destination = next;
}

export function takeDestination(): Destination | undefined {
  const taken = destination;
  destination = undefined;
  return taken;
}

/** Asks a guest to sign in, and continues to this screen afterwards. */
export function signInThen(...[name, params]: Target): void {
  setDestination({ name, params });
  go('SignIn');
}
