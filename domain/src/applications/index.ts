export { canCompanySetStatus, canWithdrawApplication } from './transitions';
