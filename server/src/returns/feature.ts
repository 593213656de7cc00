import {japanDate} from '@choba/core/dates';
import {
  MASKED_NUMBERS_PATH,
  type MaskedNumbers,
  maskMyNumber,
  myNumbersSchema,
} from '@choba/core/return/myNumber';
import {summaryOf} from '@choba/core/return/summary';
import {requireTaxYear} from '@choba/core/taxYears';
import {parse} from '@choba/core/validation';
import type {Request} from 'express';
import {callerOf} from '../auth/caller';
import type {Feature} from '../feature';
import {type Scope, withSnapshot, withWrite} from '../sync/write';
import {loadReturn} from './loadReturn';
import {readMyNumbers, saveMyNumbers} from './myNumbers';

export const returns: Feature = {
  routes(router, services) {
    const returnIn = (req: Request, scope: Scope) =>
      loadReturn(scope, requireTaxYear(Number(req.params.id)), japanDate(services.now()));

    async function masked(scope: Scope): Promise<MaskedNumbers> {
      const held = [...(await readMyNumbers(scope, services.secrets))];
      return {numbers: Object.fromEntries(held.map(([id, number]) => [id, maskMyNumber(number)]))};
    }

    router.get('/returns/:id/computed', async (req, res) => {
      const prepared = await withSnapshot(services, callerOf(res).userId, scope =>
        returnIn(req, scope),
      );
      const statements = req.query.with === 'statements' ? prepared.books : undefined;
      res.json({...summaryOf(prepared), statements});
    });

    router.get(MASKED_NUMBERS_PATH, async (_req, res) => {
      res.json(await withSnapshot(services, callerOf(res).userId, masked));
    });

    router.post('/returns/:id/my-numbers', async (req, res) => {
      const numbers = new Map(Object.entries(parse(myNumbersSchema, req.body).numbers));
      const reply = await withWrite(services, callerOf(res).userId, async write => {
        const holderIds = (await returnIn(req, write)).numberHolders.map(({id}) => id);
        await saveMyNumbers(write, services.secrets, holderIds, numbers);
        return masked(write);
      });
      res.json(reply);
    });
  },
};
