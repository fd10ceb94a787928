import { useState } from 'react';
import { useDeferredChunk } from '../app-shell/deferred-chunk';
import { PhoneStep } from './phone-step';
import { useCodeRequest } from './use-code-request';
import { usePhoneInput } from './use-phone-input';

export function SignInScreen() {
  const dependencies = useDeferredChunk()?.signInDependencies();
  // The number and the resend timers outlive the steps, so that going back keeps them.
  const phoneInput = usePhoneInput();
  const codeRequest = useCodeRequest();
  const [phone, setPhone] = useState<string | null>(null);
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  function showCodeStep(recipientPhone: string) {
    setPhone(recipientPhone);
    setIsEnteringCode(true);
  }

  function showPhoneStep() {
    codeRequest.clearError();
    setIsEnteringCode(false);
  }

  return dependencies && phone && isEnteringCode ? (
    <dependencies.CodeStep phone={phone} codeRequest={codeRequest} onBack={showPhoneStep} />
  ) : (
    <PhoneStep
      phoneInput={phoneInput}
      codeRequest={codeRequest}
      previousPhone={phone}
      onCodeSent={showCodeStep}
    />
  );
}
