import { SIGN_IN_CODE_LENGTH } from '@potluck/domain/limits';
import { SPACING } from '@potluck/theme/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { Skeleton } from '../../ui/feedback/skeleton';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useDeferredChunk } from '../app-shell/deferred-chunk';
import { SlowDownloadBanner } from '../app-shell/slow-download-banner';
import { useOpenPrivacyPage } from '../profile/use-open-privacy-page';
import { NO_CONNECTION_MESSAGE } from '../session/errors/error-messages';
import { INVALID_PHONE_MESSAGES } from './invalid-phone-messages';
import type { CodeRequest } from './use-code-request';
import { useCountdown } from './use-countdown';
import type { usePhoneInput } from './use-phone-input';
import { WelcomeHeader } from './welcome-header';

/** As wide as `CountryPicker` with a one-digit calling code, so that typed text does not move. */
const COUNTRY_PLACEHOLDER_STYLE = { width: 66, marginRight: SPACING.lg };

interface PhoneStepProps {
  phoneInput: ReturnType<typeof usePhoneInput>;
  codeRequest: CodeRequest;
  /** The number that the latest code went to. */
  previousPhone: string | null;
  onCodeSent: (phone: string) => void;
}

export function PhoneStep({ phoneInput, codeRequest, previousPhone, onCodeSent }: PhoneStepProps) {
  const dependencies = useDeferredChunk()?.signInDependencies();
  const inputRef = useRef<TextInput>(null);
  const [inputError, setInputError] = useState<string | null>(null);
  const [isParsing, setIsParsing] = useState(false);
  const phone = phoneInput.result?.isValid ? phoneInput.result.phone : null;
  const resendCountdown = useCountdown(phone ? codeRequest.resendTimeByPhone[phone] : undefined);
  const hasRecentCode = resendCountdown !== null && phone === previousPhone;
  const countdown = hasRecentCode ? null : resendCountdown;
  const isSubmitting = isParsing || codeRequest.isPending;
  const submitLabel = hasRecentCode ? 'Enter code' : 'Send code';
  const openPrivacyPage = useOpenPrivacyPage();
  // A guest who came from an event's link can go back to it without signing in.
  const { returnTo } = useLocalSearchParams();

  function clearErrors() {
    setInputError(null);
    codeRequest.clearError();
  }

  async function submitPhone() {
    if (countdown || isSubmitting) return;
    setInputError(null);
    setIsParsing(true);
    const result = await phoneInput.loadResult().catch(() => null);
    setIsParsing(false);
    if (!result?.isValid) {
      setInputError(result ? INVALID_PHONE_MESSAGES[result.reason] : NO_CONNECTION_MESSAGE);
      inputRef.current?.focus();
    } else if (hasRecentCode || (await codeRequest.requestCode(result.phone))) {
      onCodeSent(result.phone);
    }
  }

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
        <>
          {isParsing && <SlowDownloadBanner />}
          <Button
            label={countdown ? `Send code in ${countdown}` : submitLabel}
            isDisabled={countdown !== null}
            isLoading={isSubmitting}
            onPress={submitPhone}
          />
        </>
      }
    >
      <WelcomeHeader />
      <TextField
        ref={inputRef}
        value={phoneInput.text}
        label="Phone number"
        hint={`We'll text you a ${SIGN_IN_CODE_LENGTH}-digit code. No password needed.`}
        error={inputError ?? codeRequest.errorMessage}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onChangeText={(text) => {
          phoneInput.changeText(text);
          clearErrors();
        }}
        onSubmitEditing={submitPhone}
        leading={
          dependencies && phoneInput.region ? (
            <dependencies.CountryPicker
              region={phoneInput.region}
              onChange={(region) => {
                phoneInput.selectRegion(region);
                clearErrors();
              }}
            />
          ) : (
            <Skeleton style={COUNTRY_PLACEHOLDER_STYLE} />
          )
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
