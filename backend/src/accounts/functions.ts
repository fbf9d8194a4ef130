import { deleteAccountContract } from '@rolelight/domain';
import { MEDIA_SECRETS } from '../media/mediaConfig';
import { defineCallable } from '../common/callable';
import { handleDeleteAccount } from './deleteAccount';

export const deleteAccount = defineCallable(deleteAccountContract, handleDeleteAccount, {
  allowsDeletedAccount: true,
  secrets: MEDIA_SECRETS,
  timeoutSeconds: 540,
});
