import type { Catalog } from '@/i18n/en';

export const frame: Catalog['frame'] = {
  title: '相框',
  filter: {
    all: '全部',
    mascot: 'Mokumo 同框',
    scenery: '风景',
  },
  mascotFrameLabel: '{{name}}，与 Mokumo 同框',
  downloadFailed: '部分相框下载失败。',
  empty: {
    title: '暂时没有相框',
    message: '新的纪念相框会显示在这里。',
    action: '再次查看',
  },
  noMatch: {
    title: '没有这类相框',
    action: '查看全部相框',
  },
  permission: {
    undetermined: {
      title: '拍一张旅行纪念照',
      message: '云路需要使用相机来拍摄带相框的照片。除非您主动分享，照片只会留在手机里。',
    },
    denied: {
      title: '相机权限未开启',
      message: '要使用相框拍照，请在设置中允许云路使用相机。',
    },
  },
  overlay: {
    downloading: '正在下载相框…',
    failed: '无法下载相框，请检查网络和存储空间。',
  },
  camera: {
    shutter: '拍照',
    flash: '闪光灯',
    switchToFront: '切换到前置摄像头',
    switchToBack: '切换到后置摄像头',
    timerOff: '定时：关闭',
    timerOn: '定时：{{seconds}}秒',
    timerBadge: '{{seconds}}秒',
    cancelTimer: '取消定时',
    rotationHint: '横持手机，画面更大',
    captureFailed: '拍摄失败，请重试。',
    unavailableTitle: '无法启动相机',
    unavailableMessage: '请关闭正在使用相机的其他应用，或切换摄像头。',
  },
  photo: {
    title: '您的照片',
    imageLabel: '带相框的照片',
    retake: '重拍',
    save: '保存',
    saved: '已保存',
    savedMessage: '已保存到相册',
    openSettings: '设置',
    saveDenied: '没有保存到相册的权限，您可以改为分享照片。',
    saveFailed: '保存失败，但照片还在。请检查存储空间后重试。',
    shareFailed: '分享失败，请重试。',
    loadFailed: '无法加载照片。',
  },
  discard: {
    title: '要放弃这张照片吗？',
    message: '照片尚未保存到相册。',
    confirm: '放弃',
  },
  luckyTitle: '大吉！幸运一拍',
  fortune: {
    luck: 'Mokumo 给您送来了好运。',
    encounter: '美好的缘分就在前方。',
    wish: '出云的众神已听到您的心愿。',
    food: '今天您会有口福。',
    detour: '绕一点小路，会遇见最美的风景。',
  },
};
