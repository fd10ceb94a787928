import { string } from 'yup';
import type { SmsSender } from '../infrastructure/adapter-interfaces/sms-sender';
import {
  createUrlSetting,
  readSettings,
  type Environment,
} from '../infrastructure/config/settings';
import { readProviderTimeoutMs } from './provider-timeout';
import { GATEWAY_PLACEHOLDER_PATTERN, SmtpSmsSender } from './smtp-sms-sender';
import { TwilioSmsSender } from './twilio-sms-sender';

function isAddressTemplate(template = ''): boolean {
  const address = template.replace(GATEWAY_PLACEHOLDER_PATTERN, '1');
  return address !== template && /^[^\s@{}]+@[^\s@{}]+$/.test(address);
}

function createSmtpSmsSender(environment: Environment): SmsSender {
  const settings = readSettings(environment, {
    SMTP_URL: createUrlSetting('smtp').required(),
    SMTP_FROM: string().required().matches(/\S@\S/, 'SMTP_FROM must contain a mail address'),
    SMS_GATEWAY_ADDRESS_TEMPLATE: string()
      .required()
      .test(
        'template',
        'SMS_GATEWAY_ADDRESS_TEMPLATE must be a mail address with {e164}, {e164Digits} or {nationalNumber}',
        isAddressTemplate,
      ),
    SMS_GATEWAY_SUBJECT_TEMPLATE: string().default(''),
  });
  return new SmtpSmsSender({
    smtpUrl: settings.SMTP_URL,
    fromAddress: settings.SMTP_FROM,
    addressTemplate: settings.SMS_GATEWAY_ADDRESS_TEMPLATE,
    subjectTemplate: settings.SMS_GATEWAY_SUBJECT_TEMPLATE,
    timeoutMs: readProviderTimeoutMs(environment),
  });
}

function createTwilioSmsSender(environment: Environment): SmsSender {
  const settings = readSettings(environment, {
    TWILIO_ACCOUNT_SID: string()
      .required()
      .matches(/^AC[0-9a-f]{32}$/i, 'TWILIO_ACCOUNT_SID must be AC and 32 hexadecimal digits'),
    TWILIO_AUTH_TOKEN: string().required(),
    TWILIO_SENDER: string().required(),
    TWILIO_SIGN_IN_SENDER: string(),
    TWILIO_BASE_URL: createUrlSetting('http').default('https://api.twilio.com'),
  });
  return new TwilioSmsSender({
    baseUrl: settings.TWILIO_BASE_URL,
    accountSid: settings.TWILIO_ACCOUNT_SID,
    authToken: settings.TWILIO_AUTH_TOKEN,
    senderByPurpose: {
      event: settings.TWILIO_SENDER,
      // A STOP reply blocks everything from one sender, sign-in codes included.
      signInCode: settings.TWILIO_SIGN_IN_SENDER ?? settings.TWILIO_SENDER,
    },
    timeoutMs: readProviderTimeoutMs(environment),
  });
}

export function createSmsSender(environment: Environment): SmsSender {
  const { SMS_TRANSPORT } = readSettings(environment, {
    SMS_TRANSPORT: string().required().lowercase().oneOf(['twilio', 'smtp']),
  });
  return SMS_TRANSPORT === 'twilio'
    ? createTwilioSmsSender(environment)
    : createSmtpSmsSender(environment);
}
