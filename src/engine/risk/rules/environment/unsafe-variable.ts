import { formatCode } from '../../../text/prose';
import type { RiskContext } from '../../context/risk-context';
import type { VariableChange } from '../../context/variable-changes';
import type { Risk } from '../../risk';
import { createSkippedVerificationRisk } from '../shared-risks';

const CODE_INJECTION_NAMES = new Set(['LD_PRELOAD', 'LD_AUDIT', 'DYLD_INSERT_LIBRARIES', 'BASH_ENV']);
const FALSE_PATTERN = /^(?:0|false|no|off)$/i;
const TRUE_PATTERN = /^(?:1|true|yes|on)$/i;
const NON_EMPTY_PATTERN = /./;

/** Maps an upper-case variable name to the values with which it disables verification. */
const INSECURE_VALUE_PATTERNS = new Map([
  ['NODE_TLS_REJECT_UNAUTHORIZED', FALSE_PATTERN],
  ['NPM_CONFIG_STRICT_SSL', FALSE_PATTERN],
  ['YARN_ENABLE_STRICT_SSL', FALSE_PATTERN],
  ['PYTHONHTTPSVERIFY', FALSE_PATTERN],
  ['CONDA_SSL_VERIFY', FALSE_PATTERN],
  ['ANSIBLE_HOST_KEY_CHECKING', FALSE_PATTERN],
  ['GOSUMDB', FALSE_PATTERN],
  ['VAULT_SKIP_VERIFY', TRUE_PATTERN],
  ['GIT_SSL_NO_VERIFY', NON_EMPTY_PATTERN],
  ['GOINSECURE', NON_EMPTY_PATTERN],
  ['PIP_TRUSTED_HOST', NON_EMPTY_PATTERN],
  ['UV_INSECURE_HOST', NON_EMPTY_PATTERN],
  ['AZURE_CLI_DISABLE_CONNECTION_VERIFICATION', NON_EMPTY_PATTERN],
  ['CURL_CA_BUNDLE', /^$/],
]);

function checkChange({ name, value, span }: VariableChange): Risk[] {
  if (value && CODE_INJECTION_NAMES.has(name)) {
    const reason = `${formatCode(name)} makes programs load ${formatCode(value)} as they start. That code can watch or change anything they do.`;
    return [{ severity: 'caution', title: 'Adds code to programs', reason, span }];
  }
  if (value !== undefined && INSECURE_VALUE_PATTERNS.get(name.toUpperCase())?.test(value)) {
    return [createSkippedVerificationRisk(`This value of ${formatCode(name)}`, span)];
  }
  return [];
}

export function checkUnsafeVariable({ variableChanges }: RiskContext): Risk[] {
  return variableChanges.flatMap(checkChange);
}
