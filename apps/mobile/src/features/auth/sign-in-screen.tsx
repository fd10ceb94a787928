import { useState } from 'react';
import { CodeStep } from './code-step';
import { PhoneStep, usePhoneForm } from './phone-step';
import { useCodeRequest } from './use-code-request';

export function SignInScreen() {
  // The form and the resend timers outlive the steps, so that going back keeps them.
  const phoneForm = usePhoneForm();
  const codeRequest = useCodeRequest();
  const [phone, setPhone] = useState<string | null>(null);

  function showPhoneStep() {
    codeRequest.clearError();
    setPhone(null);
  }

  return phone ? (
    <CodeStep phone={phone} codeRequest={codeRequest} onBack={showPhoneStep} />
  ) : (
    <PhoneStep form={phoneForm} codeRequest={codeRequest} onCodeSent={setPhone} />
  );
}
