<?php

// The stand-in shop's pages. Any notice from the module fails the request.

set_error_handler(function ($level, $message, $file, $line) {
    if (error_reporting() & $level) {
        throw new ErrorException($message, 0, $level, $file, $line);
    }
});
error_reporting(E_ALL);

require __DIR__ . '/core.php';
$folder = getenv('SHOP_DIR') . '/livechatwidget';
require "$folder/livechatwidget.php";
$module = new LiveChatWidget();
$head = '<!doctype html><html lang="en"><meta charset="utf-8"><title>Shop</title>';

switch (Tools::getValue('controller')) {
    case 'install':
        exit(json_encode($module->install()));
    case 'uninstall':
        exit(json_encode($module->uninstall()));
    case 'configure':
        exit($head . $module->getContent());
    case 'feed':
        require "$folder/controllers/front/feed.php";
        (new LiveChatWidgetFeedModuleFrontController())->postProcess();
        throw new LogicException('The feed let the theme draw a page');
    default:
        exit("$head<h1>Shop</h1>" . $module->hookDisplayBeforeBodyClosingTag());
}
