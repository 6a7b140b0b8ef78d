import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

const PACKAGE_DIRECTORY = 'node_modules/expo-widgets';
const BUNDLE_PATH = `${PACKAGE_DIRECTORY}/bundle/build/ExpoWidgets.bundle`;

function flattenNodes(node) {
  return node ? [node, ...[node.props.children].flat().flatMap(flattenNodes)] : [];
}

/** Returns the node types that the widget extension can draw. It draws nothing for any other. */
export function listDrawableTypes() {
  return readFileSync(`${PACKAGE_DIRECTORY}/ios/Widgets/DynamicView.swift`, 'utf8').match(/(?<=case ")[^"]+/g);
}

/**
 * Loads the JavaScript bundle that ships in the widget extension, building it once for each install. Returns a function
 * that evaluates a stored layout as the extension does, and lists the resulting nodes in reading order.
 */
export function loadWidgetRuntime() {
  if (!existsSync(BUNDLE_PATH)) {
    const env = { ...process.env, EXPO_OFFLINE: '1', NODE_ENV: 'production' };
    execFileSync('node', [`${PACKAGE_DIRECTORY}/scripts/build-bundle.mjs`], { env, stdio: 'pipe' });
  }
  const context = createContext();
  runInContext(readFileSync(BUNDLE_PATH, 'utf8'), context);
  return (layoutSource, props, environment) => {
    context.__expoWidgetLayout = runInContext(`(${layoutSource})`, context);
    return flattenNodes(context.__expoWidgetRender(props, environment));
  };
}
