import OpenAI from 'openai';
import type { Config } from '../../config';
import type { LanguageModel } from '../../ports';

/** Room for a model that reasons before it writes its few sentences. */
const MAX_REPLY_TOKENS = 2000;

/** Speaks the chat-completions protocol to the configured address. There is no default address. */
export function chatCompletionsModel(config: Config): LanguageModel | undefined {
  const { LLM_BASE_URL: baseURL, LLM_MODEL: model, LLM_API_KEY: apiKey, LLM_TIMEOUT_MS: timeout } = config;
  if (!baseURL || !model) return undefined;

  // The nulls keep the client from reading OPENAI_* variables that were meant for another address.
  const client = new OpenAI({
    baseURL,
    apiKey: apiKey ?? 'none',
    organization: null,
    project: null,
    maxRetries: 1,
  });

  return {
    async complete(messages, schema) {
      const { choices } = await client.chat.completions.create(
        {
          model,
          messages,
          max_completion_tokens: MAX_REPLY_TOKENS,
          response_format: { type: 'json_schema', json_schema: { name: 'reply', strict: true, schema } },
        },
        { signal: AbortSignal.timeout(timeout) },
      );
      const [choice] = choices;
      if (choice?.message.refusal) throw new Error('The model refused to answer');
      if (choice?.finish_reason !== 'stop') {
        throw new Error(`The model stopped early: ${choice?.finish_reason}`);
      }
      return choice.message.content ?? '';
    },
  };
}
