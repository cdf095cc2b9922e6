import os

from daycatch.providers.process_local import ProcessLocal


def test_value_is_reused_within_a_process():
    local = ProcessLocal(object)

    assert local.get_value() is local.get_value()


def test_child_process_gets_its_own_value(monkeypatch):
    local = ProcessLocal(object)
    parent_value = local.get_value()
    child_id = os.getpid() + 1

    monkeypatch.setattr(os, "getpid", lambda: child_id)

    assert local.get_value() is not parent_value
