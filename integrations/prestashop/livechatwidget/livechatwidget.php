<?php

if (!defined('_PS_VERSION_')) {
    exit;
}

require_once __DIR__ . '/classes/LiveChatWidgetConnection.php';
require_once __DIR__ . '/classes/LiveChatWidgetSettingsPage.php';

/** Written for PHP 5.6, on which PrestaShop 1.7.6 may still run. */
class LiveChatWidget extends Module
{
    public function __construct()
    {
        $this->name = 'livechatwidget';
        $this->tab = 'front_office_features';
        $this->version = '1.0.0';
        $this->author = 'Live Chat';
        $this->need_instance = 0;
        $this->bootstrap = true;
        $this->ps_versions_compliancy = ['min' => '1.7.6.0', 'max' => '9.99.99'];
        parent::__construct();
        $this->displayName = 'Live Chat';
        $strings = $this->strings();
        $this->description = $strings['description'];
    }

    public function install()
    {
        return parent::install()
            && $this->registerHook('displayBeforeBodyClosingTag')
            && LiveChatWidgetConnection::createFeedToken();
    }

    public function uninstall()
    {
        LiveChatWidgetConnection::forget();

        return parent::uninstall();
    }

    public function hookDisplayBeforeBodyClosingTag()
    {
        $key = LiveChatWidgetConnection::publicKey();
        if (!$key) {
            return '';
        }

        return sprintf(
            '<script async src="%s/bubble.js" data-site="%s"></script>',
            htmlspecialchars(LiveChatWidgetConnection::serverUrl(), ENT_QUOTES, 'UTF-8'),
            htmlspecialchars($key, ENT_QUOTES, 'UTF-8')
        );
    }

    public function getContent()
    {
        $page = new LiveChatWidgetSettingsPage($this->context, $this->strings());

        return $page->handle();
    }

    private function strings()
    {
        $all = json_decode(file_get_contents(__DIR__ . '/strings.json'), true);
        $language = $this->context->language ? substr($this->context->language->locale, 0, 2) : 'en';

        return isset($all[$language]) ? $all[$language] : $all['en'];
    }
}
