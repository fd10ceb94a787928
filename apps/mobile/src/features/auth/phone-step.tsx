import { yupResolver } from '@hookform/resolvers/yup';
import { requestCodeSchema } from '@potluck/contract/auth';
import { SIGN_IN_CODE_LENGTH } from '@potluck/domain/limits';
import { normalizePhoneNumber } from '@potluck/domain/phone-number';
import { isPhoneRegion, parsePartialPhoneNumber } from '@potluck/domain/phone-regions';
import { SPACING } from '@potluck/theme/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { USER_MESSAGE_ERROR_TYPE } from '../../ui/forms/field-error-message';
import { FormScreen } from '../../ui/forms/form-screen';
import { FormTextField } from '../../ui/forms/form-text-field';
import { useOpenPrivacyPage } from '../profile/use-open-privacy-page';
import { getDeviceRegion } from './countries';
import { CountryPicker } from './country-picker';
import { INVALID_PHONE_MESSAGES } from './invalid-phone-messages';
import type { CodeRequest } from './use-code-request';
import { useCountdown } from './use-countdown';
import { WelcomeHeader } from './welcome-header';

export function usePhoneForm() {
  return useForm({
    resolver: yupResolver(requestCodeSchema),
    defaultValues: { phone: '', defaultRegion: getDeviceRegion() },
  });
}

interface PhoneStepProps {
  form: ReturnType<typeof usePhoneForm>;
  codeRequest: CodeRequest;
  /** The number that the latest code went to. */
  previousPhone: string | null;
  onCodeSent: (phone: string) => void;
}

export function PhoneStep({ form, codeRequest, previousPhone, onCodeSent }: PhoneStepProps) {
  const { control, handleSubmit, setError, setValue, clearErrors } = form;
  const { phone: phoneText = '', defaultRegion = '' } = useWatch({ control });
  const region = isPhoneRegion(defaultRegion) ? defaultRegion : getDeviceRegion();
  const phoneResult = normalizePhoneNumber(phoneText, region);
  const resendCountdown = useCountdown(
    phoneResult.isValid ? codeRequest.resendTimeByPhone[phoneResult.phone] : undefined,
  );
  const hasRecentCode =
    resendCountdown !== null && phoneResult.isValid && phoneResult.phone === previousPhone;
  const countdown = hasRecentCode ? null : resendCountdown;
  const submitLabel = hasRecentCode ? 'Enter code' : 'Send code';
  const openPrivacyPage = useOpenPrivacyPage();
  // A guest who came from an event's link can go back to it without signing in.
  const { returnTo } = useLocalSearchParams();

  function handleTextChange(text: string) {
    codeRequest.clearError();
    // Formatting any other edit would move the cursor, or restore a deleted bracket.
    const isDigitAppended = text.slice(0, -1) === phoneText && /^[+\d ()-]*\d$/.test(text);
    if (isDigitAppended) setValue('phone', parsePartialPhoneNumber(text, region).formattedText);
  }

  const submitPhone = handleSubmit(async () => {
    if (countdown || codeRequest.isPending) return;
    if (!phoneResult.isValid) {
      const message = INVALID_PHONE_MESSAGES[phoneResult.reason];
      setError('phone', { type: USER_MESSAGE_ERROR_TYPE, message }, { shouldFocus: true });
    } else if (hasRecentCode || (await codeRequest.requestCode(phoneResult.phone))) {
      onCodeSent(phoneResult.phone);
    }
  });

  return (
    <FormScreen
      header={
        returnTo && router.canGoBack() ? (
          <IconButton
            icon={ChevronLeft}
            label="Back"
            onPress={router.back}
            style={{ margin: SPACING.xs }}
          />
        ) : null
      }
      footer={
        <Button
          label={countdown ? `Send code in ${countdown}` : submitLabel}
          isDisabled={countdown !== null}
          isLoading={codeRequest.isPending}
          onPress={submitPhone}
        />
      }
    >
      <WelcomeHeader />
      <FormTextField
        control={control}
        name="phone"
        label="Phone number"
        hint={`We'll text you a ${SIGN_IN_CODE_LENGTH}-digit code. No password needed.`}
        errorMessages={{ required: INVALID_PHONE_MESSAGES.empty }}
        error={codeRequest.errorMessage}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onChangeText={handleTextChange}
        onSubmitEditing={() => submitPhone()}
        leading={
          <CountryPicker
            region={parsePartialPhoneNumber(phoneText, region).region}
            onChange={(selectedRegion) => {
              setValue('defaultRegion', selectedRegion);
              clearErrors();
              codeRequest.clearError();
            }}
          />
        }
      />
      <Button
        label="How we use your number"
        variant="plain"
        size="small"
        onPress={openPrivacyPage}
      />
    </FormScreen>
  );
}
