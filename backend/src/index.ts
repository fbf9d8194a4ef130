export { getServerTime } from './clock/functions';
