import type { PageTexts } from './en';

export const zhHant: PageTexts = {
  languageName: '繁體中文',
  languageLabel: '語言',
  contact: '聯絡我們',
  privacy: {
    title: '隱私權政策',
    sections: {
      device: {
        heading: '日記儲存在您的手機上',
        body: '不需帳號即可查詢食物和寫日記。日記儲存在您的手機上；如果您使用手機備份，也會包含在備份中。',
      },
      account: {
        heading: '如果您開啟同步',
        body: '我們會儲存您的電子郵件地址或 Apple 登入識別碼。經您同意後，我們也會儲存您的日記，包括發作、用藥、飲食和檢驗結果。這些屬於健康資料，僅用於在您的裝置之間同步，未採用端對端加密。',
      },
      purchases: {
        heading: '購買',
        body: '付款由 Apple 或 Google 處理。我們儲存購買識別碼、訂閱方案及到期日，並向商店查證。我們不會看到您的信用卡資料。',
      },
      photos: {
        heading: '照片',
        body: '您掃描的照片會傳送到我們的伺服器，分析後即捨棄。我們不保留照片，也不用於訓練模型。條碼由 Google ML Kit 在手機上辨識，它會向 Google 傳送裝置資訊、使用診斷資料與安裝識別碼。',
      },
      logs: {
        heading: '安全紀錄',
        body: '系統會記錄請求以及帳號的建立和刪除，不含電子郵件地址、照片或日記內容。我們使用您的 IP 位址來防止濫用。',
      },
      sharing: {
        heading: '資料分享',
        body: '我們不顯示廣告、不追蹤您，也不販售您的資料。主機和郵件服務商僅為了提供本服務而處理資料。',
      },
      retention: {
        heading: '保存期限',
        body: '我們會保存您的資料，直到您將其刪除。刪除立即生效。備份中的副本保留至備份到期；如果還原備份，會再次刪除。購買紀錄會保留，但不再與已刪除的帳號連結。',
      },
      rights: {
        heading: '您的選擇',
        body: '您可以在「設定」中匯出或刪除資料，或刪除帳號。登出即可停止同步。您可以隨時撤回同意，也可以向個人資料保護主管機關申訴。',
      },
    },
  },
  terms: {
    title: '使用條款',
    sections: {
      education: {
        heading: '僅供衛教參考',
        body: '本 App 不提供醫療建議、診斷或治療。調整飲食或用藥前，請諮詢醫師。關節發熱腫脹並伴隨發燒或畏寒時，請立即就醫。',
      },
      accuracy: {
        heading: '結果僅為估算',
        body: '普林數值來自公開發表的資料表，實際食物會有差異。掃描可能出錯，不得用於檢查過敏原。誘因規律不能證明因果關係。',
      },
      subscription: {
        heading: '進階版',
        body: '進階版為按月或按年訂閱，由 App Store 或 Google Play 依購買前顯示的價格收費。除非您在當期結束至少 24 小時前於商店帳號中取消，否則會自動續訂。退款由商店處理。進階版到期後，您的日記仍會保留。',
      },
      account: {
        heading: '您的帳號和資料',
        body: '日記歸您所有。請勿洩露登入驗證碼。請勿使服務超載，或嘗試存取他人的資料。每日掃描次數有上限。',
      },
      liability: {
        heading: '可用性與責任',
        body: '同步和掃描有時可能無法使用。在法律允許的範圍內，本 App 依現狀提供。您身為消費者的法定權利不受影響。',
      },
    },
  },
  deleteAccount: {
    title: '刪除帳號',
    introduction:
      '此操作會從我們的伺服器永久刪除您的帳號和已同步的日記。手機上的日記會保留，直到您在「設定」中選擇「刪除所有資料」。',
    subscriptionNotice: '刪除帳號不會取消訂閱。請在 App Store 或 Google Play 中取消。',
    appleNotice: '如果您使用 Apple 登入，請在 App 的「設定 → 帳號」中刪除帳號。',
    emailLabel: '電子郵件地址',
    sendCode: '寄送驗證碼',
    codeSent: '我們已將 8 位數驗證碼寄至：',
    codeLabel: '驗證碼',
    confirm: '永久刪除我的帳號',
    restart: '重新取得驗證碼',
    deleted: '您的帳號和已同步的日記已刪除。',
    noAccount: '沒有使用此電子郵件地址的帳號。',
    errors: {
      invalidEmail: '請檢查電子郵件地址。',
      invalidCode: '驗證碼錯誤或已過期。請檢查，或重新取得。',
      rateLimited: '嘗試次數過多，請稍後再試。',
      unavailable: '操作未成功，請幾分鐘後再試。',
    },
  },
};
