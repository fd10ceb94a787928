/** The settings that the development server and the test servers share. */
export const LOCAL_SETTINGS = {
  SUPPORT_EMAIL: 'support@potluck.example',
  SMS_ALLOWED_REGIONS: '*',
  LOG_LEVEL: 'error',
  LOAD_SHEDDING: 'false',
};
