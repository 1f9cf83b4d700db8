import type { ChineseMessages } from '../../messages';

export const scan: ChineseMessages['scan'] = {
  title: '扫描',
  modeLabel: '扫描内容',
  modes: {
    plate: '食物或条形码',
    ingredients: '配料表',
  },
  hints: {
    plate: '让一道菜占满画面，或对准条形码。',
    ingredients: '请拍下完整的配料表，包括标题。',
  },
  privacy: '照片会发送到我们的服务器，不会保存。',
  torch: '手电筒',
  takePhoto: '拍照',
  choosePhoto: '选择照片',
  scanning: '正在识别照片…',
  scanAgain: '重新扫描',
  scanIngredients: '扫描配料表',
  search: '按名称搜索',
  offlineBarcodes: '离线时仍可扫描条形码。',
  permission: {
    pending: '正在等待相机权限…',
    title: '未开启相机权限',
    message: '要扫描食物和条形码，请在手机设置中允许使用相机。也可以选择已有的照片。',
    openSettings: '打开设置',
  },
  candidates: {
    title: '是其中之一吗？',
    singleTitle: '是这种食物吗？',
    hint: '照片识别结果可能有误。请点按食物确认。',
    confidence: '可信度 {{percent, number}}%',
  },
  package: {
    title: '配料表',
    noVerdict: '信息不足，无法判断',
    estimated: '根据配料及其顺序估算，并非实测。',
    unknownMainIngredient: '有主要配料未能识别。',
    missingHeading: '没有找到配料表的开头。请把“配料”二字也拍进去。',
    contains: '含有',
    causes: '判断依据',
    unmatched: '未能识别',
    unmatchedHint: '这些内容未计入等级判断。',
    readText: '识别出的文字',
    readTextHint: '请与包装核对，如有出入请重新扫描。',
    mainFoods: '主要配料',
  },
  flags: {
    addedFructose: '添加果糖',
    fructoseRichSweetener: '高果糖甜味配料',
    alcohol: '酒精',
    yeastExtract: '酵母抽提物',
    organMeat: '内脏',
    anchovyOrSardine: '鳀鱼或沙丁鱼',
    shellfish: '虾蟹贝类',
    nucleotideAdditive: '核苷酸类增味剂',
  },
  failures: {
    noMatch: {
      title: '无法识别这种食物',
      message: '光线充足、只拍一道菜时效果最好。饮料、水果或鱼类请按名称搜索。',
    },
    noText: {
      title: '无法读取标签',
      message: '请靠近一些，展平包装并避免反光。',
    },
    unknownBarcode: {
      title: '未找到此条形码',
      message: '请改为拍摄配料表。',
    },
    offline: {
      title: '扫描需要联网，请改用搜索',
      message: '无法连接服务器。搜索和条形码可离线使用。',
    },
    timeout: {
      title: '扫描超时',
      message: '请检查网络后重新扫描，或按名称搜索。',
    },
    serverError: {
      title: '扫描暂时不可用',
      message: '请稍后再试，或按名称搜索。',
    },
    scanLimitReached: {
      title: '已达每日扫描上限',
      message: '24 小时内即可恢复照片扫描。搜索和条形码仍可使用。',
    },
    cameraError: {
      title: '相机不可用',
      message: '请关闭其他正在使用相机的应用后重试，或选择已有的照片。',
    },
    unreadablePhoto: {
      title: '无法打开这张照片',
      message: '请选择其他照片或重新拍摄。',
    },
  },
};
