import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, clientId, done, id, instant, line, listOf, text } from './fields';

export const guideline = z.object({
  id,
  storeId: id,
  title: z.string(),
  body: z.string(),
  updatedAt: instant,
});
export type Guideline = z.infer<typeof guideline>;

export const guidelineFields = z.object({
  title: line(200, 'Enter a title'),
  body: text(20_000, 'Write the guideline'),
});

export const listGuidelines = endpoint({
  method: 'GET',
  path: '/guidelines',
  access: 'staff',
  summary: "List the store's guidelines by title",
  output: listOf(guideline),
});

export const createGuideline = endpoint({
  method: 'POST',
  path: '/guidelines',
  access: 'manager',
  summary: 'Add a guideline',
  body: guidelineFields.extend({ id: clientId }),
  output: guideline,
});

export const updateGuideline = endpoint({
  method: 'PATCH',
  path: '/guidelines/:id',
  access: 'manager',
  summary: 'Edit a guideline',
  params: byId,
  body: guidelineFields.partial(),
  output: guideline,
});

export const deleteGuideline = endpoint({
  method: 'DELETE',
  path: '/guidelines/:id',
  access: 'manager',
  summary: 'Delete a guideline',
  params: byId,
  output: done,
});
