import { systemClock } from '@heartnote/domain/durations';
import { buildServer, closeOnSignal } from './buildServer';
import { readConfig } from './config';
import { chatCompletionsModel } from './features/assistant/chatCompletions';
import { loadProviders } from './providers';
import { runCommand } from './startupError';

runCommand(async () => {
  const config = readConfig(process.env);
  const providers = await loadProviders(config.PROVIDERS_MODULE);
  const model = chatCompletionsModel(config);
  const server = await buildServer({ ...providers, model, clock: systemClock }, config);

  if (!providers.push) server.app.log.warn('No push sender: notices appear only inside the app');
  if (!model) server.app.log.warn('No LLM_BASE_URL: the assistant answers that it is unavailable');
  closeOnSignal(server);
  await server.start();
});
