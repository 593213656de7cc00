import {outsideService} from '../consent/outsideService';
import {openDatabase} from '../db/database';
import {createOcrReader} from '../reading/ocrReader';
import type {Services} from '../services';
import {directoryFileStore} from '../support/fileStore';
import {createLog} from '../support/log';
import {smtpMailer} from '../support/mailer';
import {createSecrets} from '../support/secrets';
import type {Settings} from './settings';

export function productionServices(settings: Settings): Services {
  const log = createLog(settings.LOG_LEVEL);
  return {
    db: openDatabase(settings.DATABASE_URL, log),
    log,
    now: () => new Date(),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    files: directoryFileStore(settings.FILES_DIR),
    secrets: createSecrets(settings.TOKEN_SECRET, settings.DATA_SECRET, settings.SPARE_DATA_SECRET),
    reader: createOcrReader(),
    aggregator: settings.aggregator && outsideService(settings.aggregator),
    portal: settings.portal && outsideService(settings.portal),
    gateway: settings.gateway && outsideService(settings.gateway),
    publicUrl: settings.PUBLIC_URL,
    trustedProxies: settings.TRUSTED_PROXIES,
    signInRequestsPerIpHour: settings.SIGN_IN_REQUESTS_PER_IP_HOUR,
    consumptionVersion2026: settings.ETAX_CONSUMPTION_VERSION_2026,
  };
}
