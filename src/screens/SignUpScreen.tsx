import { HeroLayout } from '@/components/auth/HeroLayout';
import { PlatformSignInSection } from '@/components/auth/PlatformSignInSection';
import { PromptLink } from '@/components/auth/PromptLink';
import { SignUpForm } from '@/components/auth/SignUpForm';
import type { RootScreenProps } from '@/navigation/routes';

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>) {
  return (
    <HeroLayout
      title="Create your account"
      tagline="Your projects, on every device"
      onBack={navigation.goBack}
    >
      <SignUpForm />
      <PlatformSignInSection />
      <PromptLink prompt="Already have an account?" label="Sign in" onPress={navigation.goBack} />
    </HeroLayout>
  );
}
