import {checkAutolinking} from './checkAutolinking';
import {checkBundle} from './checkBundle';
import {checkCodegen} from './checkCodegen';
import {checkPermissions} from './checkPermissions';
import {
  checkSwiftSyntax,
  checkXcodeProject,
  checkXmlSyntax,
} from './checkSyntax';

// What can be checked without a vendor SDK. Nothing here compiles native code.
// Usage: npm run check:native -- [CHECK_PATTERN]

const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  permissions: checkPermissions,
  'Swift syntax': checkSwiftSyntax,
  'XML syntax': checkXmlSyntax,
  'Xcode project': checkXcodeProject,
  'Android bundle': () => checkBundle('android'),
  'iOS bundle': () => checkBundle('ios'),
};

async function runChecks(pattern: RegExp) {
  for (const name of Object.keys(CHECKS).filter(key => pattern.test(key))) {
    const problems = await CHECKS[name]();
    console.log(
      [`${name}: ${problems.length === 0 ? 'ok' : 'FAILED'}`, ...problems].join(
        '\n  ',
      ),
    );
    if (problems.length > 0) {
      process.exitCode = 1;
    }
  }
}

runChecks(new RegExp(process.argv[2] ?? ''));
