<?php

if (!defined('_PS_VERSION_')) {
    exit;
}

require_once __DIR__ . '/../../classes/LiveChatWidgetCatalog.php';

class LiveChatWidgetFeedModuleFrontController extends ModuleFrontController
{
    const MAX_PAGE = 100000;

    public $ssl = true;

    public function postProcess()
    {
        if (!LiveChatWidgetConnection::isFeedToken(Tools::getValue('token'))) {
            $this->answer(403, ['error' => 'The token is not valid']);
        }
        $range = ['options' => ['min_range' => 1, 'max_range' => self::MAX_PAGE]];
        $page = filter_var(Tools::getValue('page', 1), FILTER_VALIDATE_INT, $range);
        if ($page === false) {
            $this->answer(400, ['error' => 'The page is not a number from 1']);
        }
        // The server reads the feed as soon as the owner confirms, which is the cue for the bubble.
        if ($page === 1 && LiveChatWidgetConnection::isWaiting()) {
            LiveChatWidgetConnection::refresh();
        }
        $catalog = new LiveChatWidgetCatalog($this->context);
        $this->answer(200, $catalog->page($page));
    }

    private function answer($status, array $body)
    {
        http_response_code($status);
        header('Content-Type: application/json; charset=utf-8');
        header('Cache-Control: no-store');
        header('X-Robots-Tag: noindex');
        exit(json_encode($body));
    }
}
