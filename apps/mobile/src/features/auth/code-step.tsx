import { yupResolver } from '@hookform/resolvers/yup';
import { verifyCodeSchema } from '@potluck/contract/auth';
import { SIGN_IN_CODE_LENGTH } from '@potluck/domain/limits';
import { formatPhoneNumber } from '@potluck/domain/phone-number';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useController, useForm } from 'react-hook-form';
import { ConnectionError } from '../../sync/api-errors';
import { Button } from '../../ui/controls/button';
import { getFieldErrorMessage, USER_MESSAGE_ERROR_TYPE } from '../../ui/forms/field-error-message';
import { FormIntroduction } from '../../ui/forms/form-introduction';
import { FormScreen } from '../../ui/forms/form-screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { useToast } from '../../ui/overlay/use-toast';
import { useHardwareBack } from '../../ui/use-hardware-back';
import { getErrorMessage } from '../session/errors/error-messages';
import { useApiClient } from '../session/use-api-client';
import { useSession } from '../session/use-session';
import { CodeInput } from './code-input';
import type { CodeRequest } from './use-code-request';
import { useCountdown } from './use-countdown';

const INCOMPLETE_CODE_MESSAGE = `Enter all ${SIGN_IN_CODE_LENGTH} digits`;
const errorMessages = { required: INCOMPLETE_CODE_MESSAGE, matches: INCOMPLETE_CODE_MESSAGE };

interface CodeStepProps {
  phone: string;
  codeRequest: CodeRequest;
  onBack: () => void;
}

export function CodeStep({ phone, codeRequest, onBack }: CodeStepProps) {
  const apiClient = useApiClient();
  const { signIn } = useSession();
  const showToast = useToast();
  const countdown = useCountdown(codeRequest.resendTimeByPhone[phone]);
  const { control, formState, handleSubmit, setError, setValue, clearErrors, reset } = useForm({
    resolver: yupResolver(verifyCodeSchema),
    reValidateMode: 'onSubmit',
    defaultValues: { phone, code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  useHardwareBack(onBack);

  const verifyCode = handleSubmit(async (body) => {
    try {
      await signIn(await apiClient.callApi('verifyCode', { body }));
    } catch (error) {
      if (!(error instanceof ConnectionError)) setValue('code', '');
      setError('code', { type: USER_MESSAGE_ERROR_TYPE, message: getErrorMessage(error) });
    }
  });

  function submitCode() {
    if (!formState.isSubmitting) void verifyCode();
  }

  function handleCodeChange(code: string) {
    field.onChange(code);
    clearErrors();
    codeRequest.clearError();
    if (code.length === SIGN_IN_CODE_LENGTH) submitCode();
  }

  async function resendCode() {
    reset();
    if (await codeRequest.requestCode(phone)) showToast('New code sent', { tone: 'success' });
  }

  return (
    <FormScreen
      header={<ScreenHeader title="Sign in" onBack={onBack} />}
      footer={<Button label="Continue" isLoading={formState.isSubmitting} onPress={submitCode} />}
    >
      <FormIntroduction
        icon={MessageSquareText}
        title="Check your texts"
        message={`We sent a code to ${formatPhoneNumber(phone).replace(/ /g, '\u00A0')}.`}
      />
      <CodeInput
        code={field.value}
        error={
          getFieldErrorMessage(fieldState.error, { errorMessages }) ?? codeRequest.errorMessage
        }
        onChange={handleCodeChange}
        onSubmit={submitCode}
      />
      <Button
        label={countdown ? `Resend code in ${countdown}` : 'Resend code'}
        variant="secondary"
        isDisabled={countdown !== null}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
    </FormScreen>
  );
}
