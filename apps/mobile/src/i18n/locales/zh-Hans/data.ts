import type { ChineseMessages } from '../../messages';

export const data: ChineseMessages['data'] = {
  json: {
    title: '导出备份',
    subtitle: '完整日记，JSON 格式',
  },
  csv: {
    title: '导出表格',
    subtitle: 'CSV 格式，可用 Excel 或 Numbers 打开',
  },
  import: {
    title: '导入备份',
    subtitle: '与现有日记合并',
  },
  imported: '备份已合并到您的日记。',
  alreadyImported: '该备份中没有比现有日记更新的内容。',
  exportFailed: '未能导出。请检查手机存储空间后重试。',
  importFailed: '未导入任何内容',
  importErrors: {
    truncated: '该备份不完整或已损坏，请重新导出或下载。',
    foreign: '该文件不是本应用保存的备份。请选择名称以“gout-diary”开头、未经修改的 .json 文件。',
    csvExport: '这是导出的表格，无法导入。请选择以 .json 结尾的备份文件。',
    newerVersion: '该备份来自较新版本的应用，请更新应用后重试。',
    invalidRecord: '该备份的第 {{recordNumber, number}} 条记录含有无效值，请使用未经修改的备份。',
    oversized: '该文件超过 {{maxMegabytes, number}} MB 的上限，请确认是否选对了文件。',
    readFailed: '无法读取该文件，请先保存到手机再试。',
    writeFailed: '记录未能保存。请检查手机存储空间后重试。',
  },
};
