import type { SentCode } from '../../account/send-sign-in-code';
import { RootStack } from '../../navigation/root-stack';
import { AccountScreen } from './AccountScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

export type AccountRoutes = {
  Account: undefined;
  /** Returns to the previous screen once the user has signed in. */
  SignIn: undefined;
  SignInCode: SentCode;
};

export const accountScreens = (
  <>
    <RootStack.Screen name="Account" component={AccountScreen} />
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);
