import { acceptSlotContract, declineSlotContract } from '@rolelight/domain';
import { defineCallable } from '../common/callable';
import { handleAcceptSlot } from './acceptSlot';
import { handleDeclineSlot } from './declineSlot';

export const acceptSlot = defineCallable(acceptSlotContract, handleAcceptSlot);

export const declineSlot = defineCallable(declineSlotContract, handleDeclineSlot);
