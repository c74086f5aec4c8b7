import type {Translation} from '../Translation';

export const en = {
  title: 'Emergency',
  line: {ambulance: 'Ambulance · Fire', police: 'Police'},
  contact: {
    insurerPhone: 'Insurer',
    agentPhone: 'Agent',
    roadServicePhone: 'Road service',
    add: 'Add number',
    missing: 'No number',
  },
  call: {
    ambulance: 'Call {{phoneNumber}}',
    police: 'Call {{phoneNumber}}',
    jaf: 'Call JAF {{phoneNumber}}',
    roadEmergency: 'Call {{phoneNumber}}',
    insurerPhone: 'Call your insurer',
    agentPhone: 'Call your agent',
    roadServicePhone: 'Call your road service',
  },
  manualDial: {
    title: 'Dial this number',
    message: 'The call cannot start from here. Open the Phone app and enter the number.',
  },
  position: {
    title: 'You are here',
    staleTitle: 'Last known position',
    accuracy: '±{{length}}',
    measured: 'Measured {{time}}',
    fromLandmark: '{{distance}} {{direction}} of {{name}}',
    besideLandmark: 'Next to {{name}}',
    stale: 'This is where you were {{age}}. If you have moved since, describe what is around you.',
    coarse: 'This position is approximate. Also describe what is around you.',
    withoutFix: 'You can call now. Give the name of a nearby intersection, shop or sign.',
  },
  situation: {accident: 'Accident', breakdown: 'Breakdown', expressway: 'Expressway'},
  step: {
    secureSafety: {
      title: 'Secure safety',
      text: 'Stop in a safe place and turn off the engine. Do not leave the scene.',
    },
    hazardLights: {title: 'Hazard lights', text: 'Turn them on to warn other traffic.'},
    injuredPersons: {
      title: 'Injured persons',
      text: 'Check everyone and give first aid. Move an injured person only to escape danger.',
    },
    callAmbulance: {
      title: 'Call emergency services',
      text: 'Call 119 for an injury or a fire. Japanese phrases are at the end of this page.',
    },
    callPolice: {
      title: 'Call police',
      text: 'Report every accident, even if nobody is hurt.',
    },
    photograph: {
      title: 'Photograph the scene',
      text: 'From a safe place, photograph the cars, number plates and road. Note the other driver’s name and phone number.',
    },
    callInsurer: {
      title: 'Call the insurer',
      text: 'Tell them when, where and what happened. Do not agree on payment at the scene.',
    },
    stopSafely: {
      title: 'Stop in a safe place',
      text: 'Pull over to the left, clear of intersections and bends, and set the parking brake.',
    },
    passengersOut: {
      title: 'Get everyone out',
      text: 'Leave by the side away from traffic, and wait off the road.',
    },
    triangle: {
      title: 'Set the warning triangle',
      text: 'If it is safe, put it on the road behind the car.',
    },
    callRoadService: {
      title: 'Call road service',
      text: 'Tell them where you are and what is wrong with the car.',
    },
    reachShoulder: {
      title: 'Reach the shoulder',
      text: 'Turn on the hazard lights and slow down gently. Never walk on the carriageway.',
    },
    flare: {
      title: 'Set the flare and triangle',
      text: 'If it is safe, put them behind the car. Do not light the flare in a tunnel or near leaking fuel.',
    },
    guardrail: {
      title: 'Wait outside the guardrail',
      text: 'Everyone waits there, behind the car. Do not stay in the car.',
    },
    reportKilometrePost: {
      title: 'Call police',
      text: 'Give the road, your direction and the nearest kilometre post. With no signal, use a roadside phone: there is one about every 1 km.',
    },
    callRoadEmergency: {
      title: 'Call the road emergency line',
      text: 'Report a stopped car or anything that has fallen on the road.',
    },
    callForRecovery: {
      title: 'Call the insurer or road service',
      text: 'Stay outside the guardrail until help arrives.',
    },
  },
  duties: {
    title: 'Your duties after an accident',
    message:
      'You must stop, aid the injured, prevent further danger and report to the police, even for damage alone (Road Traffic Act, Article 72).',
  },
  phrases: {
    title: 'Say it in Japanese',
    accident: 'There has been a traffic accident.',
    injury: 'Someone is injured.',
    interpreter: 'An English interpreter, please.',
  },
};

export const ja: Translation<typeof en> = {
  title: '緊急サポート',
  line: {ambulance: '救急・消防', police: '警察'},
  contact: {
    insurerPhone: '保険会社',
    agentPhone: '代理店',
    roadServicePhone: 'ロードサービス',
    add: '番号を登録',
    missing: '番号は未登録',
  },
  call: {
    ambulance: '{{phoneNumber}}番に電話',
    police: '{{phoneNumber}}番に電話',
    jaf: 'JAF {{phoneNumber}} に電話',
    roadEmergency: '{{phoneNumber}} に電話',
    insurerPhone: '保険会社に電話',
    agentPhone: '代理店に電話',
    roadServicePhone: 'ロードサービスに電話',
  },
  manualDial: {
    title: 'この番号におかけください',
    message: 'この画面からは発信できません。「電話」アプリを開いて、番号を入力してください。',
  },
  position: {
    title: '現在地',
    staleTitle: '最後にわかった場所',
    accuracy: '誤差 ±{{length}}',
    measured: '{{time}}に測定',
    fromLandmark: '{{name}}から{{direction}}へ {{distance}}',
    besideLandmark: '{{name}}のすぐ近く',
    stale: '{{age}}の場所です。その後に移動したときは、まわりに見えるものを伝えてください。',
    coarse: 'おおよその場所です。まわりに見えるものも伝えてください。',
    withoutFix: 'このまま電話できます。近くの交差点やお店、看板の名前を伝えてください。',
  },
  situation: {accident: '事故', breakdown: '故障', expressway: '高速道路'},
  step: {
    secureSafety: {
      title: '安全を確保する',
      text: '安全な場所に車を止め、エンジンを切ります。現場から立ち去らないでください。',
    },
    hazardLights: {title: 'ハザードランプをつける', text: '後ろから来る車に知らせます。'},
    injuredPersons: {
      title: 'けが人を助ける',
      text: '全員の様子を確かめ、応急手当をします。危険がなければ、けが人は動かさないでください。',
    },
    callAmbulance: {
      title: '救急・消防を呼ぶ',
      text: 'けが人がいるとき、火が出ているときは119番です。',
    },
    callPolice: {
      title: '警察に連絡する',
      text: 'けが人がいなくても、事故は必ず届け出ます。',
    },
    photograph: {
      title: '現場の写真を撮る',
      text: '安全な場所から、車、ナンバー、道路を撮ります。相手の名前と電話番号も控えます。',
    },
    callInsurer: {
      title: '保険会社に連絡する',
      text: 'いつ、どこで、何があったかを伝えます。その場で示談はしないでください。',
    },
    stopSafely: {
      title: '安全な場所に止める',
      text: '交差点やカーブを避けて左に寄せ、パーキングブレーキをかけます。',
    },
    passengersOut: {
      title: '全員が車から降りる',
      text: '車が通らない側のドアから降り、車道の外で待ちます。',
    },
    triangle: {
      title: '三角表示板を置く',
      text: '安全を確かめてから、車の後ろに置きます。',
    },
    callRoadService: {
      title: 'ロードサービスを呼ぶ',
      text: '現在地と、車の状態を伝えます。',
    },
    reachShoulder: {
      title: '路肩に寄せて止める',
      text: 'ハザードランプをつけ、ゆっくり減速します。車道は絶対に歩かないでください。',
    },
    flare: {
      title: '発炎筒と三角表示板を置く',
      text: '安全を確かめてから、車の後ろに置きます。トンネルの中や燃料が漏れているときは、発炎筒を使わないでください。',
    },
    guardrail: {
      title: 'ガードレールの外で待つ',
      text: '全員で、車より後ろに避難します。車の中に残らないでください。',
    },
    reportKilometrePost: {
      title: '警察に連絡する',
      text: '道路名、進行方向、近くのキロポストの数字を伝えます。圏外のときは、約1kmおきにある非常電話を使います。',
    },
    callRoadEmergency: {
      title: '道路緊急ダイヤルに連絡する',
      text: '止まっている車や、道路に落ちた物を知らせます。',
    },
    callForRecovery: {
      title: 'ロードサービスなどを呼ぶ',
      text: '助けが来るまで、ガードレールの外で待ちます。',
    },
  },
  duties: {
    title: '事故のときの運転者の義務',
    message:
      '車を止め、けが人を救護し、危険を防ぎ、警察に報告することが義務です。物が壊れただけの事故も同じです（道路交通法第72条）。',
  },
  phrases: {
    title: '電話で伝える言葉',
    accident: '交通事故が起きたとき',
    injury: 'けが人がいるとき',
    interpreter: '英語の通訳が必要なとき',
  },
};
