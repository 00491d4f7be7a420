/** Values for this window alone, that outlive a reload. An app has one window. */
export { deviceStore as windowStore } from './deviceStore';
