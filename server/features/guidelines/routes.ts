import {
  createGuideline,
  deleteGuideline,
  type Guideline,
  listGuidelines,
  updateGuideline,
} from '@heartnote/domain/contracts/guidelines';
import { sql } from 'kysely';
import type { Workplace } from '../../context';
import { found } from '../../http/refusal';
import { DONE, type Route, route } from '../../http/route';
import { room } from '../../live/rooms';

async function applied(
  { publish }: Workplace,
  change: { executeTakeFirst(): Promise<Guideline | undefined> },
): Promise<Guideline> {
  const guideline = found(await change.executeTakeFirst(), 'guideline');
  publish([{ rooms: [room.team(guideline.storeId)], event: { type: 'guideline', id: guideline.id } }]);
  return guideline;
}

export const guidelineRoutes: Route[] = [
  route(listGuidelines, async ({ db }, { caller }) => ({
    items: await db
      .selectFrom('guidelines')
      .selectAll()
      .where('storeId', '=', caller.storeId)
      .orderBy(sql`lower(unaccent(title))`)
      .execute(),
  })),

  route(createGuideline, (context, { caller: { storeId }, body }) =>
    applied(
      context,
      context.db
        .insertInto('guidelines')
        .values({ ...body, storeId, updatedAt: context.clock.now() })
        // A repeated id gives back the stored guideline unchanged, if it is this store's.
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet({ storeId }).where('guidelines.storeId', '=', storeId),
        )
        .returningAll(),
    ),
  ),

  route(updateGuideline, (context, { caller: { storeId }, params: { id }, body }) =>
    applied(
      context,
      context.db
        .updateTable('guidelines')
        .set({ ...body, updatedAt: context.clock.now() })
        .where((where) => where.and({ id, storeId }))
        .returningAll(),
    ),
  ),

  route(deleteGuideline, async (context, { caller: { storeId }, params: { id } }) => {
    await applied(
      context,
      context.db
        .deleteFrom('guidelines')
        .where((where) => where.and({ id, storeId }))
        .returningAll(),
    );
    return DONE;
  }),
];
