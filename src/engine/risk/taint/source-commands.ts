export const HTTP_CLIENT_NAMES: ReadonlySet<string> = new Set(
  'curl wget wget2 fetch http https xh aria2c lwp-request irm iwr Invoke-RestMethod Invoke-WebRequest'.split(' '),
);
export const SOCKET_CLIENT_NAMES: ReadonlySet<string> = new Set(['nc', 'ncat', 'socat', 'telnet']);

const ANY_ARGUMENTS_PATTERN = /^/;

/** Maps a command name to the arguments, joined by spaces, with which it prints remote content. */
export const DOWNLOADER_PATTERNS = new Map([
  ...[...HTTP_CLIENT_NAMES, 'dig', 'nslookup', 'lynx', 'w3m'].map((name) => [name, ANY_ARGUMENTS_PATTERN] as const),
  ['gh', /^(?:api|gist view|release download) /],
  ['aws', /\bs3 cp s3:/],
  ['gsutil', /\b(?:cat|cp) gs:/],
  ['gcloud', /\bstorage (?:cat|cp) gs:/],
  ['rclone', /^cat /],
]);

const DECODE_OPTION_PATTERN = /(?:^| )(?:-i?[dD]i?|--d[ecod]*)(?: |$)/;
const NUMERIC_ESCAPES_PATTERN = /(?:\\(?:x[\da-f]{2}|u[\da-f]{4}|[0-7]{2,4})){2}/i;
/** Maps a command name to the arguments, joined by spaces, with which it decodes text. */
export const DECODER_PATTERNS = new Map([
  ...['base64', 'base32', 'basenc', 'openssl', 'gpg', 'gzip', 'bzip2', 'xz', 'zstd'].map(
    (name) => [name, DECODE_OPTION_PATTERN] as const,
  ),
  ...['rev', 'uudecode', 'gunzip', 'zcat', 'bunzip2', 'bzcat', 'unxz', 'xzcat'].map(
    (name) => [name, ANY_ARGUMENTS_PATTERN] as const,
  ),
  ['xxd', /(?:^| )-r/],
  ['tr', /[b-z]-za-[a-y]/i],
  ['printf', NUMERIC_ESCAPES_PATTERN],
  ['echo', NUMERIC_ESCAPES_PATTERN],
]);

const ENVIRONMENT_DESCRIPTION = 'your environment variables (settings that often hold passwords and keys)';
/** Maps a command name to the arguments, joined by spaces, with which it prints a secret. */
export const SECRET_PRINTERS = new Map([
  ['env', { pattern: /^(?:-0)?$/, description: ENVIRONMENT_DESCRIPTION }],
  ['printenv', { pattern: /^(?:-0)?$|SECRET|TOKEN|PASSWORD|_KEY/, description: ENVIRONMENT_DESCRIPTION }],
  ['set', { pattern: /^$/, description: ENVIRONMENT_DESCRIPTION }],
  ['export', { pattern: /^(?:-p)?$/, description: ENVIRONMENT_DESCRIPTION }],
  ['history', { pattern: /^\d*$/, description: 'the record of commands you have typed' }],
  ['gpg', { pattern: /--export-secret/, description: 'your private encryption keys' }],
  ['security', { pattern: /^(?:find-\w+-password|dump-keychain|export)/, description: 'passwords from your keychain' }],
  [
    'kubectl',
    {
      pattern: /\bget secrets?\b|\bconfig view\b.{0,80}--(?:raw|flatten)/,
      description: 'your cluster’s passwords and keys',
    },
  ],
  [
    'aws',
    { pattern: /export-credentials|get-session-token|get-secret-value/, description: 'the keys to your cloud account' },
  ],
  ['vault', { pattern: /^(?:kv get|read) /, description: 'secrets from your vault' }],
  ['op', { pattern: /^(?:item get|read) /, description: 'your saved passwords' }],
]);
