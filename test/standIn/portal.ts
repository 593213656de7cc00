import {EMPLOYEE_CERTIFICATES, EMPLOYEE_YEAR} from '../certificates/employee';
import {consentOf, type OAuthProvider, oauthProvider} from './oauthProvider';

export type PortalStandIn = OAuthProvider & {
  /** What agreeing delivers: for each tax year, XML by file name. A test may add a year. */
  certificates: Map<number, Record<string, string>>;
};

/** Plays the portal of docs/services/portal.md. */
export function portalStandIn(): PortalStandIn {
  const certificates = new Map([[EMPLOYEE_YEAR, EMPLOYEE_CERTIFICATES]]);
  const provider = oauthProvider('マイナポータル連携', {
    agree: `同意する / Agree（佐藤 健太、${EMPLOYEE_YEAR}年分）`,
    empty: 'データなし / Nothing to import',
    fail: '取得に失敗する / Fail',
  });
  provider.router.get('/certificates', provider.requireToken, (req, res) => {
    const {choice, query} = consentOf(res);
    if (req.query.year !== query.year) {
      res.status(403).json({error: 'insufficient_scope'});
    } else if (choice === 'fail') {
      res.status(503).json({error: 'temporarily_unavailable'});
    } else {
      const held = choice === 'agree' ? certificates.get(Number(query.year)) : undefined;
      res.json({
        certificates: Object.entries(held ?? {}).map(([name, xml]) => ({
          name,
          content: Buffer.from(xml).toString('base64'),
        })),
      });
    }
  });
  return {...provider, certificates};
}
