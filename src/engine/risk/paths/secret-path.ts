import { canonicalizePath } from './canonicalize-path';
import { HISTORY_FILE_PATTERN, PRIVATE_KEY_PATTERN } from './file-kind';
import { compilePatternTable } from './pattern-table';

export const PRIVATE_KEY_DESCRIPTION = 'your private SSH key';

const PUBLIC_FILE_PATTERN =
  /\.(?:pub|example|sample|template)$|(?:cert|chain|crt|csr|pub|bundle|\bca|CA)[^/]{0,20}\.pem$|(?:^|\/)(?:\.ssh\/config|known_hosts|authorized_keys2?|pub(?:lic)?\.key)$/;

/** The first pattern that matches a canonical path gives its description. */
const SECRET_PATTERNS: [description: string, pattern: RegExp][] = [
  [PRIVATE_KEY_DESCRIPTION, PRIVATE_KEY_PATTERN],
  ['the record of commands you have typed', HISTORY_FILE_PATTERN],
  ['your private SSH keys', /(?:^|\/)\.ssh(?:\/(?:id_)?\*)?$/],
  [PRIVATE_KEY_DESCRIPTION, /(?:^|\/)\.ssh\//],
  ['your private encryption keys', /(?:^|\/)\.gnupg(?:\/|$)/],
  ['the keys to your cloud account', /(?:^|\/)(?:\.(?:aws|azure|kube|oci|s3cfg)|\.config\/(?:gcloud|rclone))(?:\/|$)/],
  [
    'your saved sign-in details',
    /(?:^|\/)\.(?:netrc|npmrc|pypirc|pgpass|my\.cnf|git-credentials|vault-token|docker(?:\/config\.json)?)$/,
  ],
  [
    'your saved sign-in details',
    /(?:^|\/)(?:\.config\/gh(?:\/|$)|(?:credentials|secrets?)(?:\.(?:json|ya?ml|toml))?$)/,
  ],
  ['a project’s passwords and keys', /(?:^|\/)\.env(?:rc|\.[\w.]+|\*)?$|\.tf(?:state|vars)$/],
  ['your saved passwords', /(?:^|\/)(?:Keychains|keyrings|\.password-store)(?:\/|$)|\.(?:keychain(?:-db)?|kdbx)$/],
  [
    'your browser’s passwords and cookies',
    /(?:^|\/)(?:Login Data|Cookies|cookies\.sqlite|logins\.json|key4\.db|\.mozilla|Google\/Chrome|BraveSoftware)(?:\/|$)/,
  ],
  ['your browser’s passwords and cookies', /\/(?:\.config\/(?:google-chrome|chromium)|Support\/Firefox)(?:\/|$)/],
  ['your cryptocurrency wallet', /(?:^|\/)(?:wallet\.dat|\.(?:bitcoin|electrum|ethereum)|\.config\/solana)(?:\/|$)/],
  ['this computer’s account details', /^\/etc\/(?:g?shadow|passwd|master\.passwd)$/],
  ['a private key', /\.(?:p12|pfx|ppk|pem)$|(?:priv(?:ate)?|server|tls|client)\.key$|_host_\w{1,9}_key$/],
];

const matchSecretDescription = compilePatternTable(SECRET_PATTERNS);

/** Returns prose for the secret that `path` conventionally holds, or undefined if it holds none. */
export function describeSecretPath(path: string): string | undefined {
  const canonicalPath = canonicalizePath(path);
  const description = matchSecretDescription(canonicalPath);
  return description && !PUBLIC_FILE_PATTERN.test(canonicalPath) ? description : undefined;
}
