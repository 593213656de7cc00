import type {TypedIncomeKind} from '@choba/core/return/inputs/amounts';
import {text} from '@choba/core/text';
import type {Screens} from '../../navigation/routes';
import {FigureScreen} from './FigureScreen';
import {CasualtyScreen} from './forms/CasualtyScreen';
import {FamilyMemberScreen} from './forms/FamilyMemberScreen';
import {HealthCheckScreen} from './forms/HealthCheckScreen';
import {HousingLoanScreen} from './forms/HousingLoanScreen';
import {LossesScreen} from './forms/LossesScreen';
import {MyNumbersScreen} from './forms/MyNumbersScreen';
import {OtherIncomeScreen} from './forms/OtherIncomeScreen';
import {PrepaidTaxScreen} from './forms/PrepaidTaxScreen';
import {WizardScreen} from './wizard/WizardScreen';

declare module '../../navigation/routes' {
  interface Routes {
    FamilyMember: {spouse?: boolean; id?: string};
    OtherIncome: {kind: TypedIncomeKind; id?: string};
    HealthCheck: undefined;
    HousingLoan: undefined;
    Casualty: undefined;
    PrepaidTax: undefined;
    Losses: undefined;
  }
}

export const returnScreens: Screens = {
  Wizard: {title: text('申告書をつくる', 'Your return'), component: WizardScreen},
  Figure: {title: text('計算の内訳', 'How it is worked out'), component: FigureScreen},
  MyNumbers: {title: text('マイナンバー', 'My Number'), component: MyNumbersScreen},
  FamilyMember: {title: text('家族', 'Family member'), component: FamilyMemberScreen},
  OtherIncome: {title: text('収入', 'Income'), component: OtherIncomeScreen},
  HealthCheck: {title: text('健康診断など', 'Health check'), component: HealthCheckScreen},
  HousingLoan: {title: text('住宅ローン控除', 'Housing loan'), component: HousingLoanScreen},
  Casualty: {title: text('災害や盗難の損害', 'Casualty loss'), component: CasualtyScreen},
  PrepaidTax: {title: text('予定納税', 'Prepaid tax'), component: PrepaidTaxScreen},
  Losses: {title: text('繰り越した赤字', 'Losses brought forward'), component: LossesScreen},
};
