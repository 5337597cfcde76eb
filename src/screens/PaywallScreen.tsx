import { ActivityIndicator } from 'react-native';

import { HeroLayout } from '@/components/auth/HeroLayout';
import { BenefitList } from '@/components/paywall/BenefitList';
import { PurchaseButton, RestoreButton } from '@/components/paywall/CheckoutButtons';
import { CheckoutNotice } from '@/components/paywall/CheckoutNotice';
import { describeAccessRequest } from '@/components/paywall/describeAccessRequest';
import { OfferList } from '@/components/paywall/OfferList';
import { PaywallPicture } from '@/components/paywall/PaywallPicture';
import { useBlockedAction } from '@/components/paywall/useBlockedAction';
import { useCheckout } from '@/components/paywall/useCheckout';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { RootScreenProps } from '@/navigation/routes';
import { colors } from '@core/theme';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>) {
  const { request, isCheckingEntitlement } = useBlockedAction();
  const checkout = useCheckout();
  const { isShort } = useWindowLayout();
  const heroProps = {
    name: 'Kerfbench Pro',
    picture: <PaywallPicture request={request} />,
    onBack: navigation.goBack,
  };

  if (isCheckingEntitlement) {
    return (
      <HeroLayout {...heroProps} title="Checking your subscription…">
        <ActivityIndicator size="large" color={colors.accent} />
      </HeroLayout>
    );
  }

  const { title, reason } = describeAccessRequest(request);
  return (
    <HeroLayout
      {...heroProps}
      title={title}
      subtitle={reason}
      headerButton={<RestoreButton checkout={checkout} />}
      footer={
        <>
          <CheckoutNotice checkout={checkout} />
          <PurchaseButton checkout={checkout} />
        </>
      }
    >
      {/* In a short window the offers come first, so that both are in view with the button. */}
      {!isShort && <BenefitList />}
      {!checkout.isAwaitingServer && <OfferList checkout={checkout} />}
      {isShort && <BenefitList />}
    </HeroLayout>
  );
}
