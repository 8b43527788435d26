import { ForgotCredentialsScreen } from '../../view/screens/recovery/ForgotCredentialsScreen';
import { RegisterScreen } from '../../view/screens/register/RegisterScreen';
import { SignInScreen } from '../../view/screens/signIn/SignInScreen';
import { WelcomeScreen } from '../../view/screens/welcome/WelcomeScreen';

export const signedOutScreens = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  Register: RegisterScreen,
  ForgotCredentials: ForgotCredentialsScreen,
};
