import type { Catalog } from '@/i18n/en';

export const offline: Catalog['offline'] = {
  needsConnection: '需要网络连接，请联网后重试。',
  requestFailed: '操作失败，请重试。',
  title: '离线下载',
  offerMessage: '没有信号也能查看全部图片。',
  heading: '没有信号也不怕',
  message: '文字、路线、活动和相框已可离线使用。下载所有景点的图片后，还会自动更新。',
  completeMessage: '整本指南已保存到这部手机，联网时会自动更新。',
  progress: '{{percent}}%，共{{size}}',
  status: {
    downloading: '正在下载…',
    paused: '已暂停',
    interrupted: '已中断',
    diskFull: '空间不足',
    complete: '已下载',
  },
  failure: {
    interrupted: '下载已中断，恢复联网后会继续。',
    diskFull: '手机存储空间不足，请清理后继续。',
  },
  download: '下载',
  downloadWithSize: '下载（{{size}}）',
  pause: '暂停',
  resume: '继续',
  remove: {
    title: '删除离线图片',
    confirmTitle: '要删除已下载的图片吗？',
    confirmMessage: '之后查看景点图片需要联网。',
    confirm: '删除',
  },
};
