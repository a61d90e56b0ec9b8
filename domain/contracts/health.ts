import { endpoint } from './endpoint';
import { done } from './fields';

export const checkHealth = endpoint({
  method: 'GET',
  path: '/health',
  access: 'anyone',
  summary: 'Tell whether the server can reach its database',
  output: done,
  refusals: ['unavailable'],
});
