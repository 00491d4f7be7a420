const PRIVATE_HOSTS = [
  /^(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  /^\[(::1|f[cd][0-9a-f]{2}:.*)\]$/,
  /(^|\.)localhost$/,
  /\.(local|internal)$/,
];

function parsed(address) {
  try {
    return new URL(address);
  } catch {
    return {};
  }
}

/** Why a setting's address cannot be used, or null. Data crosses a public network only over HTTPS. */
export function addressProblem(name, address) {
  const { protocol, hostname } = parsed(address);
  if (!/^https?:$/.test(protocol)) {
    return `${name} is not a web address. It should start with https://.`;
  }
  if (protocol === 'https:' || PRIVATE_HOSTS.some((pattern) => pattern.test(hostname))) return null;
  return `${name} must use HTTPS, because it is a public address.`;
}
