import type { ChineseMessages } from '../../messages';

export const scan: ChineseMessages['scan'] = {
  title: '掃描',
  modeLabel: '掃描內容',
  modes: {
    plate: '食物或條碼',
    ingredients: '成分表',
  },
  hints: {
    plate: '讓一道菜填滿畫面，或對準條碼。',
    ingredients: '請拍下完整的成分表，包含標題。',
  },
  privacy: '照片會傳送到我們的伺服器，不會保留。',
  torch: '手電筒',
  takePhoto: '拍照',
  choosePhoto: '選擇照片',
  scanning: '正在辨識照片…',
  scanAgain: '重新掃描',
  scanIngredients: '掃描成分表',
  search: '用名稱搜尋',
  offlineBarcodes: '離線時仍可掃描條碼。',
  permission: {
    pending: '正在等待相機權限…',
    title: '尚未開啟相機權限',
    message: '若要掃描食物和條碼，請在手機設定中允許使用相機。也可以選擇現有的照片。',
    openSettings: '開啟設定',
  },
  candidates: {
    title: '是其中之一嗎？',
    singleTitle: '是這種食物嗎？',
    hint: '照片辨識結果可能有誤。請點選食物確認。',
    confidence: '可信度 {{percent, number}}%',
  },
  package: {
    title: '成分表',
    noVerdict: '資訊不足，無法判斷',
    estimated: '依成分及其順序估算，並非實測。',
    unknownMainIngredient: '有主要成分無法辨識。',
    missingHeading: '找不到成分表的開頭。請把「成分」兩個字也拍進去。',
    contains: '含有',
    causes: '判斷依據',
    unmatched: '無法辨識',
    unmatchedHint: '這些內容未列入等級判斷。',
    readText: '辨識出的文字',
    readTextHint: '請與包裝核對，如有出入請重新掃描。',
    mainFoods: '主要成分',
  },
  flags: {
    addedFructose: '添加果糖',
    fructoseRichSweetener: '高果糖甜味成分',
    alcohol: '酒精',
    yeastExtract: '酵母萃取物',
    organMeat: '內臟',
    anchovyOrSardine: '鯷魚或沙丁魚',
    shellfish: '蝦蟹貝類',
    nucleotideAdditive: '核苷酸類調味劑',
  },
  failures: {
    noMatch: {
      title: '無法辨識這種食物',
      message: '光線充足、只拍一道菜時效果最好。飲料、水果或魚類請用名稱搜尋。',
    },
    noText: {
      title: '無法讀取標示',
      message: '請靠近一點，攤平包裝並避免反光。',
    },
    unknownBarcode: {
      title: '找不到這個條碼',
      message: '請改拍成分表。',
    },
    offline: {
      title: '掃描需要網路連線，請改用搜尋',
      message: '無法連上伺服器。搜尋和條碼可離線使用。',
    },
    timeout: {
      title: '掃描逾時',
      message: '請檢查網路後重新掃描，或用名稱搜尋。',
    },
    serverError: {
      title: '掃描暫時無法使用',
      message: '請稍後再試，或用名稱搜尋。',
    },
    scanLimitReached: {
      title: '已達每日掃描上限',
      message: '24 小時內即可恢復照片掃描。搜尋和條碼仍可使用。',
    },
    cameraError: {
      title: '相機無法使用',
      message: '請關閉其他正在使用相機的 App 後再試，或選擇現有的照片。',
    },
    unreadablePhoto: {
      title: '無法開啟這張照片',
      message: '請選擇其他照片或重新拍攝。',
    },
  },
};
