import { HeroLayout } from '@/components/auth/HeroLayout';
import { PlatformSignInSection } from '@/components/auth/PlatformSignInSection';
import { PromptLink } from '@/components/auth/PromptLink';
import { SignInForm } from '@/components/auth/SignInForm';
import type { RootScreenProps } from '@/navigation/routes';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  return (
    <HeroLayout title="Welcome back" tagline="From a plan to the saw">
      <SignInForm onForgotPassword={(email) => navigation.navigate('ResetPassword', { email })} />
      <PlatformSignInSection />
      <PromptLink
        prompt="New to Kerfbench?"
        label="Sign up"
        onPress={() => navigation.navigate('SignUp')}
      />
    </HeroLayout>
  );
}
