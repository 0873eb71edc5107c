import {existsSync, readdirSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {runReactNative} from './project';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: {android: unknown; ios: unknown}} | undefined
  >;
}

/** Every dependency that has native sources is linked on that platform. */
export function checkAutolinking(): string[] {
  const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  return Object.keys(dependencies).flatMap(name => {
    const directory = `node_modules/${name}`;
    const hasSources = {
      android: existsSync(`${directory}/android/build.gradle`),
      ios:
        name !== 'react-native' &&
        readdirSync(directory).some(fileName => fileName.endsWith('.podspec')),
    };
    return (['android', 'ios'] as const)
      .filter(
        platform =>
          hasSources[platform] &&
          !config.dependencies[name]?.platforms[platform],
      )
      .map(platform => `${name} is not linked on ${platform}`);
  });
}
