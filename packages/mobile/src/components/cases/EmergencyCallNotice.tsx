// Offers to call the emergency services. It needs no insurance or connection.

import { useMutation } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useAppDependencies } from '../../context/AppDependenciesContext';
import type { Tone } from '../../theme/colors';
import { Notice } from '../base/Notice';

const EMERGENCY_NUMBER = '112';

interface EmergencyCallNoticeProps {
  message: string;
  tone?: Tone;
}

export function EmergencyCallNotice({
  message,
  tone,
}: EmergencyCallNoticeProps): ReactElement {
  const { systemUi } = useAppDependencies();
  const startCall = useMutation({
    mutationFn: () => systemUi.openUrl(`tel:${EMERGENCY_NUMBER}`),
  });
  return (
    <Notice
      icon={Phone}
      tone={tone}
      message={
        startCall.isError
          ? `The call didn't start. Dial ${EMERGENCY_NUMBER} from any phone.`
          : message
      }
      action={{ label: `Call ${EMERGENCY_NUMBER}`, onPress: startCall.mutate }}
    />
  );
}
