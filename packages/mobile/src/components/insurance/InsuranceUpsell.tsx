// Explains that a service needs insurance, and leads to the plan that includes it.

import { useNavigation } from '@react-navigation/native';
import type { PolicyLevel } from '@spokewatch/shared';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactElement } from 'react';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { IconCircle } from '../base/IconCircle';

const TEXT_BY_REQUIRED_LEVEL: Record<
  PolicyLevel,
  { title: string; message: string }
> = {
  theft: {
    title: 'Recovery needs insurance',
    message:
      "With Theft or Comprehensive cover, a professional recovery team looks for your bike if it's stolen.",
  },
  comprehensive: {
    title: 'Assistance needs Comprehensive cover',
    message:
      'Roadside assistance brings you and your bike home after a breakdown, a theft or a traffic accident.',
  },
};

interface InsuranceUpsellProps {
  requiredLevel: PolicyLevel;
}

export function InsuranceUpsell({
  requiredLevel,
}: InsuranceUpsellProps): ReactElement {
  const navigation = useNavigation();
  const { title, message } = TEXT_BY_REQUIRED_LEVEL[requiredLevel];
  return (
    <Card>
      <IconCircle icon={ShieldPlus} size="lg" />
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
      <Button
        label="See plans"
        onPress={() =>
          navigation.navigate('Insurance', { level: requiredLevel })
        }
      />
    </Card>
  );
}
