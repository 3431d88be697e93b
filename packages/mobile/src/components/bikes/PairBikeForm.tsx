// Pairs a bike from typed, scanned or linked codes.

import { valibotResolver } from '@hookform/resolvers/valibot';
import { StackActions, useNavigation } from '@react-navigation/native';
import {
  MAX_NICKNAME_LENGTH,
  MAX_PAIRING_CODE_LENGTH,
  PairBikeRequestSchema,
} from '@spokewatch/shared';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { PairingCodes } from '../../helpers/pairingLink';
import { usePairBike } from '../../hooks/useBikes';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button } from '../base/Button';
import { ErrorNotice } from '../base/ErrorNotice';
import { FormField } from '../base/FormField';
import { PairingScanner } from './PairingScanner';

const CODE_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: MAX_PAIRING_CODE_LENGTH,
  returnKeyType: 'next',
  submitBehavior: 'submit',
};

export function PairBikeForm({
  frameNumber = '',
  trackerCode = '',
}: Partial<PairingCodes>): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const pairBike = usePairBike();
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: valibotResolver(PairBikeRequestSchema),
    values: { frameNumber, trackerCode, nickname: '' },
  });

  useDiscardConfirmation(formState.isDirty && !pairBike.isSuccess);
  useEffect(() => {
    if (pairBike.isSuccess) {
      navigation.dispatch(StackActions.popTo('Home'));
    }
  }, [pairBike.isSuccess, navigation]);

  function fillCodes(codes: PairingCodes): void {
    setValue('frameNumber', codes.frameNumber, { shouldValidate: true });
    setValue('trackerCode', codes.trackerCode, { shouldValidate: true });
    setFocus('nickname');
  }

  return (
    <>
      <PairingScanner onScan={fillCodes} />
      <FormField
        {...CODE_INPUT_PROPS}
        control={control}
        name="frameNumber"
        label="Frame number"
        invalidMessage="Enter the frame number."
        onSubmitEditing={() => setFocus('trackerCode')}
      />
      <FormField
        {...CODE_INPUT_PROPS}
        control={control}
        name="trackerCode"
        label="Tracker code"
        invalidMessage="Enter the tracker code."
        onSubmitEditing={() => setFocus('nickname')}
      />
      <FormField
        control={control}
        name="nickname"
        label="Nickname"
        hint="Alerts use this name, as in “Blue bike left Home”."
        invalidMessage={`Give your bike a name of up to ${MAX_NICKNAME_LENGTH} characters.`}
        returnKeyType="done"
      />
      <ErrorNotice error={pairBike.error} />
      <Button
        label="Pair bike"
        onPress={handleSubmit(request => pairBike.mutate(request))}
        isLoading={pairBike.isPending}
        isDisabled={isOffline}
      />
    </>
  );
}
