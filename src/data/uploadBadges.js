import { mdiAlertCircle, mdiCloudUpload } from '@mdi/js';

/** A Badge's props for an entry of the upload queue. */
export const getUploadBadge = ({ isRefused }) =>
  isRefused
    ? { label: 'Not sent', tone: 'bad', icon: mdiAlertCircle }
    : { label: 'Uploading…', tone: 'info', icon: mdiCloudUpload };
