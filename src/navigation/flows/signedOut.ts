import { WelcomeScreen } from '../../view/screens/welcome/WelcomeScreen';
import { SignInScreen } from '../../view/screens/signIn/SignInScreen';

export const signedOutScreens = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
};
