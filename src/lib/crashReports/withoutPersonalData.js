const pick = (source = {}, names) => Object.fromEntries(names.map((name) => [name, source[name]]));

// A frame of inline code names the page, whose address may hold a link's token.
const scriptOnly = (address) => address?.replace(/[?#].*/, '').replace(/\/a\/.*/, '/a/');

const plainFrame = (frame) => ({
  ...pick(frame, ['function', 'lineno', 'colno', 'in_app', 'platform']),
  filename: scriptOnly(frame.filename),
});

// Any message may quote what someone typed, so only the kind of error and its stack leave the device.
const plainException = ({ type, mechanism, stacktrace }) => ({
  type,
  value: 'Message withheld',
  mechanism: mechanism && pick(mechanism, ['type', 'handled']),
  stacktrace: stacktrace?.frames && { frames: stacktrace.frames.map(plainFrame) },
});

/** Builds the report from a list of what is safe, so that a field Sentry adds later stays out. */
export const withoutPersonalData = (event) => ({
  ...pick(event, [
    'event_id',
    'timestamp',
    'platform',
    'level',
    'release',
    'dist',
    'environment',
    'sdk',
    'debug_meta',
  ]),
  contexts: {
    os: pick(event.contexts?.os, ['name', 'version']),
    device: pick(event.contexts?.device, ['family', 'model']),
  },
  exception: { values: event.exception?.values?.map(plainException) },
});
