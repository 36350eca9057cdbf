export { useBusinessDate } from './sessionHooks';
