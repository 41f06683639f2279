import {exitWithError, stopOnSignal} from '../src/processLifecycle.ts';
import {SUPPORT_LOGIN_EMAIL, TEST_LOGINS} from './seed/logins.ts';
import {startDevServer} from './startDevServer.ts';

try {
  const {context, stop} = await startDevServer();
  stopOnSignal(context.logger, stop);
  if (process.env.SEED !== 'none') {
    const addresses = Object.values(TEST_LOGINS).map(login => login.email);
    console.log(`Test logins (the code is printed here): ${addresses.join(', ')}`);
    console.log(
      `Support console: ${context.config.publicUrl}/web/support as ${SUPPORT_LOGIN_EMAIL}`,
    );
  }
  console.log(`Server ready at ${context.config.publicUrl}`);
} catch (error) {
  exitWithError(error);
}
