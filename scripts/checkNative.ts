import { checkAutolinking, checkGeneratedProjects } from './nativeChecks/projectChecks';
import { checkKotlinSyntax, checkNameAgreement, checkSwiftSyntax } from './nativeChecks/sourceChecks';

// None of these checks needs a platform SDK, and none compiles the native code.
const CHECKS: [description: string, runCheck: () => Promise<void> | void][] = [
  ['Swift syntax', checkSwiftSyntax],
  ['Kotlin syntax and style', checkKotlinSyntax],
  ['Names in TypeScript, Swift and Kotlin', checkNameAgreement],
  ['Autolinking', checkAutolinking],
  ['Generated Info.plist, Xcode project and manifest', checkGeneratedProjects],
];

async function runChecks(): Promise<void> {
  for (const [description, runCheck] of CHECKS) {
    try {
      await runCheck();
      console.log(`passed: ${description}`);
    } catch (error) {
      console.error(`FAILED: ${description}\n${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

void runChecks();
