import type {Proposals} from '@choba/core/api/certificates';
import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {notACertificate} from '../refusals';
import {readDonationReceipt, readSiteCertificate, RECEIPT_TAGS} from './donations';
import {readEarthquakeInsurance, readLifeInsurance} from './insurance';
import {readMedicalNotice} from './medicalNotice';
import {parseXml, type XmlElement} from './parseXml';
import {readMutualAid, readNationalPension} from './pensions';
import {readEmployerSlip, readFiledSlip} from './slip';

const CERTIFICATE_NAMESPACE = 'http://xml.e-tax.nta.go.jp/XSD/kyotsu';

const READERS: Record<string, (root: XmlElement, openYear: number) => Partial<Proposals>> = {
  TEG107: readEmployerSlip,
  TEG108: readEmployerSlip,
  TEG109: readEmployerSlip,
  TEG158: readFiledSlip,
  TEG159: readFiledSlip,
  TEG700: readMedicalNotice,
  TEG800: readLifeInsurance,
  TEG810: readEarthquakeInsurance,
  TEG820: root => readDonationReceipt(root, RECEIPT_TAGS.TEG820),
  TEG821: root => readDonationReceipt(root, RECEIPT_TAGS.TEG821),
  TEG822: root => readDonationReceipt(root, RECEIPT_TAGS.TEG822),
  TEG830: readSiteCertificate,
  TEG840: readNationalPension,
  TEG850: readMutualAid,
};

export function readXml(source: string, openYear: number): Partial<Proposals> {
  const {root, namespace} = parseXml(source);
  if (namespace !== CERTIFICATE_NAMESPACE || !/^TEG\d{3}$/.test(root.name)) {
    throw notACertificate();
  }
  const read = READERS[root.name];
  if (!read) {
    throw refuseField(
      'file',
      text(
        `この種類の証明書（${root.name}）は読み取れません。内容を手で入力してください`,
        `Choba does not read this kind of certificate (${root.name}). Enter its figures by hand`,
      ),
    );
  }
  return read(root, openYear);
}
