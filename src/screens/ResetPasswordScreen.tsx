import { HeroLayout } from '@/components/auth/HeroLayout';
import { ResetPasswordForm } from '@/components/auth/ResetPasswordForm';
import type { RootScreenProps } from '@/navigation/routes';

export function ResetPasswordScreen({ navigation, route }: RootScreenProps<'ResetPassword'>) {
  return (
    <HeroLayout
      title="Reset your password"
      tagline="Back at the bench in a minute"
      onBack={navigation.goBack}
    >
      <ResetPasswordForm initialEmail={route.params.email} />
    </HeroLayout>
  );
}
