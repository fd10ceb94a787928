import { useState } from 'react';
import { CodeStep } from './code-step';
import { PhoneStep, usePhoneForm } from './phone-step';
import { useCodeRequest } from './use-code-request';

export function SignInScreen() {
  // The form and the resend timers outlive the steps, so that going back keeps them.
  const phoneForm = usePhoneForm();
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

  return phone && isEnteringCode ? (
    <CodeStep phone={phone} codeRequest={codeRequest} onBack={showPhoneStep} />
  ) : (
    <PhoneStep
      form={phoneForm}
      codeRequest={codeRequest}
      previousPhone={phone}
      onCodeSent={showCodeStep}
    />
  );
}
