import type { Catalog } from '@/i18n/en';

export const settings: Catalog['settings'] = {
  signInHint: '为景点点赞，同步收藏',
  syncedAt: '上次同步：{{time}}',
  syncPending: '{{changeCount}}项更改等待同步',
  displayName: {
    label: '名称',
    title: '昵称',
  },
  language: {
    title: '语言',
  },
  appearance: {
    title: '外观',
    system: '跟随系统',
    light: '浅色',
    dark: '深色',
  },
  units: '距离单位',
  invalidLength: '请输入1至{{maxLength}}个字符。',
  social: {
    title: '社交账号',
    connected: '已关联',
    notConnected: '未关联',
    message: '云路只记录是否已关联，不会代您发布内容。不关联也可以分享。',
    connect: '关联{{provider}}',
    disconnect: '解除关联',
  },
  cache: {
    title: '清除缓存',
    confirmTitle: '要清除缓存吗？',
    confirmMessage: '将重新加载指南。收藏、已保存的位置和离线内容会保留。',
    confirm: '清除',
    cleared: '缓存已清除',
  },
  signOut: {
    title: '退出登录',
    confirmTitle: '要退出登录吗？',
    confirmMessage: '再次登录后，收藏和已保存的位置会恢复显示。',
    confirm: '退出',
  },
  deleteAccount: {
    title: '删除账号',
    confirmTitle: '要删除账号吗？',
    confirmMessage: '点赞、收藏和已保存的位置都将被删除，且无法恢复。',
    confirm: '删除',
    deleted: '账号已删除',
  },
  about: {
    title: '关于与致谢',
    version: '版本 {{version}}',
    privacySummary: '云路没有广告，也不做使用分析。只有登录后，您保存的位置才会上传。您拍摄的照片绝不会被上传。',
    privacyNotice: '隐私政策',
    creditsTitle: '数据来源',
    credits: {
      spots: '景点与路线',
      map: '示意地图',
      artwork: '插画与吉祥物',
      artworkSource: '云路原创。照片来源标注在各照片上。',
    },
    licenses: '开源许可',
  },
};
