import {ENTRY_HISTORY_PATH, historyQuerySchema} from '@choba/core/api/entryHistory';
import {closeYear} from '@choba/core/books/closeYear';
import {japanDate} from '@choba/core/dates';
import {parse, taxYear} from '@choba/core/validation';
import {callerOf} from '../auth/caller';
import type {Feature} from '../feature';
import {readHistory} from '../journal/history';
import {withSnapshot} from '../sync/write';
import {loadBooks} from './loadBooks';

export const books: Feature = {
  routes(router, services) {
    router.get('/years/:taxYear/statements', async (req, res) => {
      const year = parse(taxYear, Number(req.params.taxYear));
      const loaded = await withSnapshot(services, callerOf(res).userId, loadBooks);
      res.json(closeYear(loaded, year, japanDate(services.now())));
    });

    router.get(ENTRY_HISTORY_PATH, async (req, res) => {
      const query = parse(historyQuerySchema, req.query);
      res.json(
        await withSnapshot(services, callerOf(res).userId, scope => readHistory(scope, query)),
      );
    });
  },
};
